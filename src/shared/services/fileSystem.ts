export type OutgoingFile = {
  name: string;
  mimeType: string;
  encoding: 'utf8' | 'base64';
  /** The content in order. Each chunk is written before the next one is requested. */
  chunks: Iterable<string> | AsyncIterable<string>;
};

export type PickedFile = {
  sizeBytes: number;
  /** Reads the first `byteCount` bytes of a non-empty file as UTF-8. */
  readStart: (byteCount: number) => Promise<string>;
  readText: () => Promise<string>;
};

export type FontFileName = 'Roboto-Regular.ttf' | 'Roboto-Bold.ttf';

export type FileSystem = {
  /** Writes `file` to the cache directory and opens the share sheet. */
  shareFile: (file: OutgoingFile) => Promise<'shared' | 'cancelled'>;
  /** Opens the document picker. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the files that `shareFile` and `pickFile` left in the cache; by default, all. */
  deleteCachedFiles: (shouldDelete?: (modifiedAt: number) => boolean) => Promise<void>;
  /** Returns a bundled font as base64. */
  readFont: (fileName: FontFileName) => Promise<string>;
};
