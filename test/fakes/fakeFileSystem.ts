import type { FileSystem, OutgoingFile, PickedFile } from '../../src/shared/services/fileSystem';

type SharedFile = Omit<OutgoingFile, 'chunks'> & { content: string };

type FakeFileSystem = FileSystem & {
  sharedFiles: SharedFile[];
  /** Sets the content that the picker returns. Null stands for a cancelled picker. */
  setPickedFile: (text: string | null, sizeBytes?: number) => void;
  /** Returns the number of files shared or picked since the last `deleteCachedFiles`. */
  getCachedFileCount: () => number;
};

export const createFakeFileSystem = (readFont: FileSystem['readFont']): FakeFileSystem => {
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;
  let cachedFileCount = 0;
  return {
    shareFile: async ({ chunks, ...metadata }) => {
      let content = '';
      for await (const chunk of chunks) {
        content += chunk;
      }
      sharedFiles.push({ ...metadata, content });
      cachedFileCount += 1;
    },
    pickFile: async () => {
      cachedFileCount += pickedFile ? 1 : 0;
      return pickedFile;
    },
    deleteCachedFiles: async () => {
      cachedFileCount = 0;
    },
    readFont,
    sharedFiles,
    setPickedFile: (text, sizeBytes) => {
      pickedFile =
        text === null ? null : { sizeBytes: sizeBytes ?? text.length, readText: async () => text };
    },
    getCachedFileCount: () => cachedFileCount,
  };
};
