import { compact } from 'es-toolkit';

import { i18n } from '../../../shared/i18n/i18n';
import type { DocumentContent, KeyFigure, Paragraph } from '../documentContent';
import { buildBackground, type Block } from './block';
import type { Typesetter } from './createTypesetter';
import { layOutParagraph } from './layOutParagraph';
import { applyEmphasis, getBodyWidth, SECTION_GAP, TEXT_STYLES } from './pageStyle';

const KEY_FIGURE_PADDING = 8;
const PARAGRAPH_GAP = 4;

const layOutKeyFigures = (
  keyFigures: KeyFigure[],
  { breakLines, positionLines }: Typesetter,
): Block => {
  const { title, caption } = TEXT_STYLES;
  const width = (getBodyWidth() - KEY_FIGURE_PADDING) / keyFigures.length;
  const figures = keyFigures.map(({ label, value }, index) => ({
    value,
    x: KEY_FIGURE_PADDING + index * width,
    labelLines: breakLines(label, caption, width - KEY_FIGURE_PADDING),
  }));
  const labelLineCount = Math.max(...figures.map(({ labelLines }) => labelLines.length));
  const valueTop = KEY_FIGURE_PADDING + labelLineCount * caption.lineHeight;
  const height = valueTop + title.lineHeight + KEY_FIGURE_PADDING;
  return {
    height,
    marginTop: SECTION_GAP,
    shapes: [buildBackground(height)],
    texts: figures.flatMap(({ labelLines, value, x }) => [
      ...positionLines(labelLines, caption, { x, top: KEY_FIGURE_PADDING }),
      ...positionLines([value], title, { x, top: valueTop }),
    ]),
  };
};

/** Lays out the top of the first page: title, patient, key figures and what the document lacks. */
export const layOutSummary = (content: DocumentContent, typesetter: Typesetter): Block[] => {
  const { title, subtitle, patientName, introduction, sections } = content;
  const paragraphs = compact<Paragraph | null>([
    patientName
      ? { text: i18n.t('report:pdf.patient', { name: patientName }), emphasis: 'bold' }
      : null,
    ...introduction,
  ]);
  const keyFigures = compact(sections.map(({ keyFigure }) => keyFigure));
  const emptyTexts = sections.flatMap(({ table, emptyText }) =>
    table.rows.length === 0 ? emptyText : [],
  );
  return compact([
    layOutParagraph(title, TEXT_STYLES.title, typesetter),
    subtitle !== undefined && layOutParagraph(subtitle, TEXT_STYLES.subtitle, typesetter),
    layOutParagraph(content.source, TEXT_STYLES.caption, typesetter),
    ...paragraphs.map(({ text, emphasis }) => ({
      ...layOutParagraph(text, applyEmphasis(TEXT_STYLES.introduction, emphasis), typesetter),
      marginTop: PARAGRAPH_GAP,
    })),
    keyFigures.length > 0 && layOutKeyFigures(keyFigures, typesetter),
    emptyTexts.length > 0 && {
      ...layOutParagraph(emptyTexts.join(' '), TEXT_STYLES.body, typesetter),
      marginTop: SECTION_GAP / 2,
    },
  ]);
};
