import { AppError, isErrorCode, MINUTE_MS, type PhotoPurpose, type PhotoReference } from '@drehpunkt/domain';
import type { AppServices } from '../services/appServices';
import type { FileUploadResponse } from '../services/photos';
import { runRequest } from './request';

/** 1 MB takes 125 s at 64 kbit/s, the rate of a throttled mobile plan. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** A photo in `PhotoFiles`. */
export interface LocalPhoto {
  fileName: string;
  /** The server stores one photo per `uploadId`, however often it is sent. */
  uploadId: string;
}

type UploadServices = Pick<AppServices, 'backend' | 'photoFiles'>;
type ProgressListener = (fraction: number) => void;

/** Lets the visit queue take over an upload that the form started. */
const activeUploads = new Map<string, Promise<string>>();

/** Resolves with the photo id, or rejects with an `AppError`. */
export function uploadPhoto(
  services: UploadServices,
  photo: LocalPhoto,
  purpose: PhotoPurpose,
  onProgress: ProgressListener = () => {},
): Promise<string> {
  const upload =
    activeUploads.get(photo.uploadId) ??
    sendPhoto(services, photo, purpose, onProgress).finally(() => activeUploads.delete(photo.uploadId));
  activeUploads.set(photo.uploadId, upload);
  return upload;
}

async function sendPhoto(
  { backend, photoFiles }: UploadServices,
  { fileName, uploadId }: LocalPhoto,
  purpose: PhotoPurpose,
  onProgress: ProgressListener,
): Promise<string> {
  if (!(await photoFiles.getUri(fileName))) throw new AppError('photo-invalid', `No photo has fileName ${fileName}`);

  const url = `${backend.functionsUrl}/uploadPhoto?uploadId=${uploadId}&purpose=${purpose}`;
  const headers = { Authorization: `Bearer ${await backend.getIdToken()}`, 'Content-Type': 'image/jpeg' };
  const controller = new AbortController();

  async function postFile(): Promise<string> {
    const response = await photoFiles
      .uploadFile(fileName, { url, headers, signal: controller.signal, onProgress })
      .catch((error: unknown) => {
        throw new AppError('offline', `The upload got no response: ${String(error)}`);
      });
    return parsePhotoId(response);
  }

  return runRequest(postFile, UPLOAD_TIMEOUT_MS).finally(() => controller.abort());
}

function parsePhotoId({ status, body }: FileUploadResponse): string {
  const { id, details }: Partial<PhotoReference> & { details?: { code?: unknown } } = JSON.parse(body);
  if (status === 200 && id) return id;
  throw new AppError(isErrorCode(details?.code) ? details.code : 'internal', `uploadPhoto returned status ${status}`);
}
