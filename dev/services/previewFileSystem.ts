import type { FileSystem, PickedFile } from '../../src/shared/services/fileSystem';

const FONT_LOADERS = {
  'Roboto-Regular.ttf': () => import('../../assets/fonts/Roboto-Regular.ttf?inline'),
  'Roboto-Bold.ttf': () => import('../../assets/fonts/Roboto-Bold.ttf?inline'),
};

const decodeBase64 = (text: string) =>
  Uint8Array.from(atob(text), character => character.charCodeAt(0));

const downloadFile: FileSystem['shareFile'] = async ({ name, mimeType, encoding, chunks }) => {
  const parts: BlobPart[] = [];
  for await (const chunk of chunks) {
    parts.push(encoding === 'base64' ? decodeBase64(chunk) : chunk);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'shared';
};

const toPickedFile = (file: File): PickedFile => ({
  sizeBytes: file.size,
  readStart: byteCount => file.slice(0, byteCount).text(),
  readText: () => file.text(),
});

const pickFile = () =>
  new Promise<PickedFile | null>(resolve => {
    const input = document.createElement('input');
    const handleClose = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toPickedFile(file) : null);
    };
    input.type = 'file';
    input.hidden = true;
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });

export const previewFileSystem: FileSystem = {
  shareFile: downloadFile,
  pickFile,
  // A download and a file input leave no cached file.
  deleteCachedFiles: async () => {},
  readFont: async fileName => {
    const { default: dataUrl } = await FONT_LOADERS[fileName]();
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },
};
