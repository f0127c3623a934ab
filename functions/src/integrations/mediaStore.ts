export interface MediaFile {
  bytes: Uint8Array;
  contentType: string;
}

export interface MediaStore {
  upload(file: MediaFile, path: string): Promise<void>;
  /** Returns an expiring URL. `lifetimeSeconds` defaults to one hour; S3 allows at most 7 days. */
  getUrl(path: string, lifetimeSeconds?: number): Promise<string>;
  /** Succeeds when `path` does not exist. */
  delete(path: string): Promise<void>;
}
