import type { Block } from './block';
import type { Typesetter } from './createTypesetter';
import { getBodyWidth, type TextStyle } from './pageStyle';

export const layOutParagraph = (text: string, style: TextStyle, typesetter: Typesetter): Block => {
  const lines = typesetter.breakLines(text, style, getBodyWidth());
  return {
    height: lines.length * style.lineHeight,
    shapes: [],
    texts: typesetter.positionLines(lines, style, { x: 0, top: 0 }),
  };
};
