export interface MediaFile {
  bytes: Uint8Array;
  contentType: string;
}

export interface MediaStore {
  upload(file: MediaFile, path: string): Promise<void>;
  /** Returns an expiring URL. */
  getUrl(path: string): Promise<string>;
  /** Succeeds when `path` does not exist. */
  delete(path: string): Promise<void>;
}
