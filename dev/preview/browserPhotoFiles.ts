import { compressImage } from '@drehpunkt/app/src/native/photos/compressImage';
import type { FileUploadRequest, FileUploadResponse, PhotoFiles } from '@drehpunkt/app/src/services/photos';

function openPhotoCache(): Promise<Cache> {
  return caches.open('preview.photos');
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function readFile(fileName: string): Promise<Blob | undefined> {
  const cache = await openPhotoCache();
  return (await cache.match(`/${fileName}`))?.blob();
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function postBlob(
  blob: Blob | undefined,
  { url, headers, signal, onProgress }: FileUploadRequest,
): Promise<FileUploadResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error(`POST ${url} got no response`));
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

/** Keeps the files in the browser's Cache Storage, where they survive a reload. */
export const browserPhotoFiles: PhotoFiles = {
  async importImage(imageUri, fileName) {
    const jpegUri = await compressImage(imageUri, async (uri) => (await fetchBlob(uri)).size);
    const cache = await openPhotoCache();
    await cache.put(`/${fileName}`, new Response(await fetchBlob(jpegUri)));
  },
  async getUri(fileName) {
    const blob = await readFile(fileName);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async listFileNames() {
    const cache = await openPhotoCache();
    return (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1));
  },
  async deleteFile(fileName) {
    const cache = await openPhotoCache();
    await cache.delete(`/${fileName}`);
  },
  uploadFile: async (fileName, request) => postBlob(await readFile(fileName), request),
};
