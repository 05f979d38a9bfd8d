import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { nativeFileSystem } from './nativeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  MainBundlePath: '/bundle',
  appendFile: jest.fn(),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(async () => '{"fo'),
  readDir: jest.fn(async () => [
    { path: '/cache/transfer/old.pdf', mtime: new Date(1000) },
    { path: '/cache/transfer/new.pdf', mtime: new Date(2000) },
  ]),
  readFile: jest.fn(async () => 'content'),
  readFileAssets: jest.fn(async () => 'content'),
  stat: jest.fn(async () => ({ size: 42 })),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///cache/1/copy' }]),
  pick: jest.fn(async () => [{ uri: 'content://backup', size: null }]),
  types: { json: 'json', plainText: 'text' },
}));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const REPORT = { name: 'My report.pdf', mimeType: 'application/pdf', encoding: 'base64' };
const REPORT_PATH = '/cache/transfer/My report.pdf';
const PICKED_PATH = '/cache/transfer/picked.json';

const fetch = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response('5 μg'));

beforeEach(() => jest.clearAllMocks());

describe('shareFile', () => {
  it('replaces an earlier file with the chunks in order', async () => {
    await nativeFileSystem.shareFile({ ...REPORT, chunks: ['AAAA', 'BBBB'] });

    expect(fs.unlink).toHaveBeenCalledWith(REPORT_PATH);
    expect(fs.appendFile.mock.calls).toEqual([
      [REPORT_PATH, 'AAAA', 'base64'],
      [REPORT_PATH, 'BBBB', 'base64'],
    ]);
  });

  it('writes a chunk before it requests the next', async () => {
    const generateChunks = async function* () {
      yield 'first';
      yield `writeCount=${fs.appendFile.mock.calls.length}`;
    };

    await nativeFileSystem.shareFile({ ...REPORT, encoding: 'utf8', chunks: generateChunks() });

    expect(fs.appendFile).toHaveBeenLastCalledWith(REPORT_PATH, 'writeCount=1', 'utf8');
  });

  it('opens a share sheet that can be cancelled without an error', async () => {
    await nativeFileSystem.shareFile({ ...REPORT, chunks: [] });

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/transfer/My%20report.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it.each([
    [{ success: true, message: 'OK' }, 'shared'],
    [{ success: false, message: 'CANCELED', dismissedAction: true }, 'cancelled'],
  ])('maps the share result %j to %s', async (shareResult, expectedResult) => {
    Share.open.mockResolvedValueOnce(shareResult);

    expect(await nativeFileSystem.shareFile({ ...REPORT, chunks: [] })).toBe(expectedResult);
  });

  it('shares nothing after a failed write', async () => {
    fs.appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(nativeFileSystem.shareFile({ ...REPORT, chunks: ['A'] })).rejects.toThrow(
      'ENOSPC',
    );
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  it.each([
    ['android', ['json', 'text', 'application/octet-stream']],
    ['ios', ['json', 'text']],
  ])('offers the types that a backup can have on %s', async (platform, type) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await nativeFileSystem.pickFile();

    expect(pick).toHaveBeenCalledWith({ type });
  });

  it('keeps its copy in the transfer directory', async () => {
    await nativeFileSystem.pickFile();

    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: 'content://backup', fileName: 'picked.json' }],
      destination: 'cachesDirectory',
    });
    expect(fs.moveFile).toHaveBeenCalledWith('file:///cache/1/copy', PICKED_PATH);
  });

  it('reports the size without reading the file', async () => {
    expect((await nativeFileSystem.pickFile()).sizeBytes).toBe(42);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('reads the start of the copy without the rest', async () => {
    const file = await nativeFileSystem.pickFile();

    expect(await file.readStart(4)).toBe('{"fo');
    expect(fs.read).toHaveBeenCalledWith(PICKED_PATH, 4);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('reads the copy through its file URL', async () => {
    const file = await nativeFileSystem.pickFile();

    expect(await file.readText()).toBe('5 μg');
    expect(fetch).toHaveBeenCalledWith(`file://${PICKED_PATH}`);
  });

  it('resolves to null when the user cancels', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await nativeFileSystem.pickFile()).toBeNull();
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(nativeFileSystem.pickFile()).rejects.toThrow('ENOSPC');
  });
});

describe('deleteCachedFiles', () => {
  it('deletes every file in the transfer directory', async () => {
    await nativeFileSystem.deleteCachedFiles();

    expect(fs.unlink.mock.calls).toEqual([
      ['/cache/transfer/old.pdf'],
      ['/cache/transfer/new.pdf'],
    ]);
  });

  it('deletes only the files whose modification time is selected', async () => {
    await nativeFileSystem.deleteCachedFiles(modifiedAt => modifiedAt < 2000);

    expect(fs.unlink.mock.calls).toEqual([['/cache/transfer/old.pdf']]);
  });

  it('does nothing when the directory is absent', async () => {
    fs.exists.mockResolvedValueOnce(false);

    await nativeFileSystem.deleteCachedFiles();

    expect(fs.unlink).not.toHaveBeenCalled();
  });
});

describe('readFont', () => {
  it.each([
    ['android', fs.readFileAssets, 'fonts/Roboto-Bold.ttf'],
    ['ios', fs.readFile, '/bundle/Roboto-Bold.ttf'],
  ])('reads the bundled file on %s', async (platform, readMock, expectedPath) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(await nativeFileSystem.readFont('Roboto-Bold.ttf')).toBe('content');
    expect(readMock).toHaveBeenCalledWith(expectedPath, 'base64');
  });
});
