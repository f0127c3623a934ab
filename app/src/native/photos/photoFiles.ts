import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../../services/photos';
import { compressImage } from './compressImage';

/** The system never clears the document directory, but its absolute path can change between launches. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

export const nativePhotoFiles: PhotoFiles = {
  async importImage(imageUri, fileName) {
    const jpegUri = await compressImage(imageUri, async (uri) => new File(uri).size);
    getPhotoDirectory().create({ idempotent: true });
    await new File(jpegUri).move(getPhotoFile(fileName));
  },
  async getUri(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.uri : null;
  },
  async listFileNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  async deleteFile(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
  uploadFile: (fileName, { url, headers, signal, onProgress }) =>
    getPhotoFile(fileName).upload(url, {
      headers,
      signal,
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
