import type { PermissionState } from './location';

/** Both pickers resolve with temporary image URIs, and with none when the user cancels. */
export interface ImagePicker {
  requestCameraPermission(): Promise<PermissionState>;
  openCamera(): Promise<string[]>;
  /** The system's picker needs no permission. */
  openLibrary(maxCount: number): Promise<string[]>;
}

export interface FileUploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is in [0, 1]. */
  onProgress: (fraction: number) => void;
}

export interface FileUploadResponse {
  status: number;
  body: string;
}

/** Photos on this device that survive a restart. They are addressed by file name, never by a stored URI. */
export interface PhotoFiles {
  /** Stores the image as a JPEG within the photo limits. */
  importImage(imageUri: string, fileName: string): Promise<void>;
  /** Valid until the app exits; `null` for a missing file. */
  getUri(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  /** Succeeds for a missing file. */
  deleteFile(fileName: string): Promise<void>;
  /** Sends the file as the body of a POST request. It resolves for every HTTP status. */
  uploadFile(fileName: string, request: FileUploadRequest): Promise<FileUploadResponse>;
}

export interface PhotoServices {
  imagePicker: ImagePicker;
  photoFiles: PhotoFiles;
}
