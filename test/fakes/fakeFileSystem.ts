import type { Clock } from '../../src/shared/services/clock';
import type { FileSystem, OutgoingFile, PickedFile } from '../../src/shared/services/fileSystem';

type SharedFile = Omit<OutgoingFile, 'chunks'> & { content: string };

type FakeFileSystem = FileSystem & {
  sharedFiles: SharedFile[];
  /** Sets the content that the picker returns. Null stands for a cancelled picker. */
  setPickedFile: (text: string | null, sizeBytes?: number) => void;
  /** Returns the number of shared and picked files that `deleteCachedFiles` has not deleted. */
  getCachedFileCount: () => number;
};

export const createPickedFile = (text: string, sizeBytes = text.length): PickedFile => ({
  sizeBytes,
  readStart: async byteCount => text.slice(0, byteCount),
  readText: async () => text,
});

export const createFakeFileSystem = (
  clock: Clock,
  readFont: FileSystem['readFont'],
): FakeFileSystem => {
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;
  let cachedFileTimes: number[] = [];
  return {
    shareFile: async ({ chunks, ...metadata }) => {
      let content = '';
      for await (const chunk of chunks) {
        content += chunk;
      }
      sharedFiles.push({ ...metadata, content });
      cachedFileTimes.push(clock.getNow());
      return 'shared';
    },
    pickFile: async () => {
      if (pickedFile) {
        cachedFileTimes.push(clock.getNow());
      }
      return pickedFile;
    },
    deleteCachedFiles: async (shouldDelete = () => true) => {
      cachedFileTimes = cachedFileTimes.filter(modifiedAt => !shouldDelete(modifiedAt));
    },
    readFont,
    sharedFiles,
    setPickedFile: (text, sizeBytes) => {
      pickedFile = text === null ? null : createPickedFile(text, sizeBytes);
    },
    getCachedFileCount: () => cachedFileTimes.length,
  };
};
