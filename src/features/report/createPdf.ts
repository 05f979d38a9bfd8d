import type { ProgressListener } from '../../shared/progress/createProgressReporter';
import type { FileSystem, OutgoingFile } from '../../shared/services/fileSystem';
import type { DocumentContent } from './documentContent';

export type Pdf = {
  file: OutgoingFile;
  /** The texts in which a replacement mark stands for a character that the font lacks. */
  unsupportedTexts: string[];
};

export const createPdf = async (
  fileSystem: FileSystem,
  { fileName, content }: { fileName: string; content: DocumentContent },
  onProgress: ProgressListener,
): Promise<Pdf> => {
  // pdf-lib and fontkit are slow to evaluate, so they stay out of the app's start-up.
  const { renderPdf } = await import('./renderPdf');
  const { base64, unsupportedTexts } = await renderPdf(content, fileSystem, onProgress);
  return {
    file: { name: fileName, mimeType: 'application/pdf', encoding: 'base64', chunks: [base64] },
    unsupportedTexts,
  };
};
