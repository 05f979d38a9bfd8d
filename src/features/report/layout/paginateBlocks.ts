import { sumBy } from 'es-toolkit';

import type { Block } from './block';
import { getBodyHeight } from './pageStyle';

/** `top` is the distance from the top margin of the page. */
export type PositionedBlock = Block & { top: number };

/** Returns the height of the block at `firstIndex` and of those that must share its page. */
const measureGroupHeight = (blocks: Block[], firstIndex: number): number => {
  let lastIndex = firstIndex;
  while (blocks[lastIndex]?.keepsWithNext) {
    lastIndex++;
  }
  return sumBy(
    blocks.slice(firstIndex, lastIndex + 1),
    ({ height, marginTop = 0 }) => marginTop + height,
  );
};

/** Returns the blocks of each page. */
export const paginateBlocks = (blocks: Block[]): PositionedBlock[][] => {
  let page: PositionedBlock[] = [];
  let bottom = 0;
  const pages = [page];

  const appendBlock = (block: Block) => {
    const top = page.length === 0 ? 0 : bottom + (block.marginTop ?? 0);
    page.push({ ...block, top });
    bottom = top + block.height;
  };

  for (const [index, block] of blocks.entries()) {
    if (bottom + measureGroupHeight(blocks, index) > getBodyHeight()) {
      page = [];
      pages.push(page);
      block.repeatedHeaders?.forEach(appendBlock);
    }
    appendBlock(block);
  }
  return pages;
};
