export type OutgoingFile = {
  name: string;
  mimeType: string;
  encoding: 'utf8' | 'base64';
  /** The content in order. Each chunk is written before the next one is requested. */
  chunks: Iterable<string> | AsyncIterable<string>;
};

export type PickedFile = {
  sizeBytes: number;
  readText: () => Promise<string>;
};

export type FontFileName = 'Roboto-Regular.ttf' | 'Roboto-Bold.ttf';

export type FileSystem = {
  /** Writes `file` to the cache directory and opens the share sheet. Cancelling is no error. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Opens the document picker. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes every file that `shareFile` and `pickFile` left in the cache directory. */
  deleteCachedFiles: () => Promise<void>;
  /** Returns a bundled font as base64. */
  readFont: (fileName: FontFileName) => Promise<string>;
};
