import {
  appendFile,
  CachesDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  readFileAssets,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { FileSystem } from '../shared/services/fileSystem';

// Android's share provider can read the cache directory, but not the files directory.
const TRANSFER_DIRECTORY = `${CachesDirectoryPath}/transfer`;
const PICKED_FILE_NAME = 'picked.json';
const PICKED_FILE_PATH = `${TRANSFER_DIRECTORY}/${PICKED_FILE_NAME}`;

const toFileUrl = (path: string): string => `file://${encodeURI(path)}`;

// `readFile` decodes UTF-8 in JavaScript, through an array with one element per character.
// `fetch` reads and decodes a file URL in native code.
const readTextFile = async (path: string): Promise<string> => (await fetch(toFileUrl(path))).text();

const deleteIfPresent = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await unlink(path);
  }
};

const shareFile: FileSystem['shareFile'] = async ({ name, mimeType, encoding, chunks }) => {
  const path = `${TRANSFER_DIRECTORY}/${name}`;
  await mkdir(TRANSFER_DIRECTORY);
  await deleteIfPresent(path);
  await writeFile(path, '');
  for await (const chunk of chunks) {
    await appendFile(path, chunk, encoding);
  }
  const { success } = await Share.open({
    url: toFileUrl(path),
    type: mimeType,
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
};

/** Resolves to null when the user cancels. */
const pickDocumentUri = async (): Promise<string | null> => {
  // Some Android document providers report a JSON file as binary.
  const binaryTypes = Platform.OS === 'android' ? ['application/octet-stream'] : [];
  try {
    const [{ uri }] = await pick({ type: [types.json, types.plainText, ...binaryTypes] });
    return uri;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

const pickFile: FileSystem['pickFile'] = async () => {
  const uri = await pickDocumentUri();
  if (uri === null) {
    return null;
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // keepLocalCopy chooses a random directory, where deleteCachedFiles would not find the copy.
  await mkdir(TRANSFER_DIRECTORY);
  await deleteIfPresent(PICKED_FILE_PATH);
  await moveFile(copy.localUri, PICKED_FILE_PATH);
  // The picker's own `size` is null for some document providers.
  const { size } = await stat(PICKED_FILE_PATH);
  return {
    sizeBytes: size,
    readStart: byteCount => read(PICKED_FILE_PATH, byteCount),
    readText: () => readTextFile(PICKED_FILE_PATH),
  };
};

const deleteCachedFiles: FileSystem['deleteCachedFiles'] = async (shouldDelete = () => true) => {
  const files = (await exists(TRANSFER_DIRECTORY)) ? await readDir(TRANSFER_DIRECTORY) : [];
  for (const { path, mtime } of files) {
    // readDir reports a modification time of zero as null.
    if (shouldDelete(mtime?.getTime() ?? 0)) {
      await unlink(path);
    }
  }
};

export const nativeFileSystem: FileSystem = {
  shareFile,
  pickFile,
  deleteCachedFiles,
  readFont: fileName =>
    Platform.OS === 'android'
      ? readFileAssets(`fonts/${fileName}`, 'base64')
      : readFile(`${MainBundlePath}/${fileName}`, 'base64'),
};
