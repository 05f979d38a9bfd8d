import fontkit from '@pdf-lib/fontkit';
import { PDFDocument, rgb, type Color, type PDFFont, type PDFPage } from 'pdf-lib';

import { i18n } from '../../shared/i18n/i18n';
import { getPaperSize } from '../../shared/locale/region';
import {
  createProgressReporter,
  type ProgressListener,
} from '../../shared/progress/createProgressReporter';
import type { FileSystem, FontFileName } from '../../shared/services/fileSystem';
import { lightPalette, type ColorName } from '../../shared/theme/palette';
import type { DocumentContent } from './documentContent';
import { createTypesetter } from './layout/createTypesetter';
import { layOutDocument } from './layout/layOutDocument';
import { PAGE_MARGIN, type FontWeight } from './layout/pageStyle';
import type { PositionedBlock } from './layout/paginateBlocks';

const toPdfColor = (name: ColorName): Color => {
  const parseChannel = (index: number) =>
    parseInt(lightPalette[name].slice(index, index + 2), 16) / 255;
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
};

const drawBlock = (
  page: PDFPage,
  block: PositionedBlock,
  fonts: Record<FontWeight, PDFFont>,
): void => {
  // The origin of a PDF page is its bottom left corner.
  const toPagePosition = (x: number, y: number) => ({
    x: PAGE_MARGIN + x,
    y: page.getHeight() - PAGE_MARGIN - block.top - y,
  });
  for (const { path, x, y, color, strokeWidth } of block.shapes) {
    const paint =
      strokeWidth === undefined
        ? { color: toPdfColor(color) }
        : { borderColor: toPdfColor(color), borderWidth: strokeWidth };
    page.drawSvgPath(path, { ...toPagePosition(x, y), ...paint });
  }
  for (const { text, x, y, style } of block.texts) {
    page.drawText(text, {
      ...toPagePosition(x, y),
      font: fonts[style.weight],
      size: style.size,
      color: toPdfColor(style.color),
    });
  }
};

export const renderPdf = async (
  content: DocumentContent,
  fileSystem: FileSystem,
  onProgress: ProgressListener,
) => {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(content.shortTitle);
  pdf.setLanguage(i18n.language);
  pdf.registerFontkit(fontkit);
  const embedFont = async (fileName: FontFileName) =>
    pdf.embedFont(await fileSystem.readFont(fileName), {
      subset: true,
      // pdf-lib discards glyph positions, which are most of the cost of laying out a text, and the
      // typesetter measures without ligatures.
      features: { kern: false, mark: false, mkmk: false, liga: false },
    });
  const fonts = {
    regular: await embedFont('Roboto-Regular.ttf'),
    bold: await embedFont('Roboto-Bold.ttf'),
  };

  const { width, height } = getPaperSize();
  const typesetter = createTypesetter(fonts);
  const pages = layOutDocument(content, typesetter);
  // Saving counts as one more page.
  const reportProgress = createProgressReporter(pages.length + 1, onProgress);
  for (const blocks of pages) {
    const page = pdf.addPage([width, height]);
    blocks.forEach(block => drawBlock(page, block, fonts));
    await reportProgress(1);
  }
  const base64 = await pdf.saveAsBase64();
  await reportProgress(1);
  return { base64, unsupportedTexts: typesetter.listUnsupportedTexts() };
};
