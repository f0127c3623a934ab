import { AwsClient } from 'aws4fetch';
import type { MediaStore } from './mediaStore';

const URL_LIFETIME_SECONDS = 3600;
const REQUEST_TIMEOUT_MS = 20_000;
/** aws4fetch repeats a request after status 429 or 5xx. */
const RETRY_COUNT = 2;

interface S3Settings {
  /** The server's origin, without the bucket. */
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Stores media in a private bucket of any S3-compatible server, with path-style URLs. */
export function createS3MediaStore({ endpoint, bucket, ...credentials }: S3Settings): MediaStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });

  function getObjectUrl(path: string): URL {
    return new URL(`/${bucket}/${path}`, endpoint);
  }

  async function sendRequest(path: string, init: RequestInit): Promise<void> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(getObjectUrl(path), { ...init, signal });
    const body = await response.text();
    if (!response.ok) throw new Error(`S3 ${init.method} of ${path} failed with status ${response.status}: ${body}`);
  }

  return {
    upload: ({ bytes, contentType }, path) =>
      sendRequest(path, { method: 'PUT', body: new Uint8Array(bytes), headers: { 'content-type': contentType } }),
    async getUrl(path, lifetimeSeconds = URL_LIFETIME_SECONDS) {
      const url = getObjectUrl(path);
      url.searchParams.set('X-Amz-Expires', String(lifetimeSeconds));
      return (await client.sign(url, { aws: { signQuery: true } })).url;
    },
    delete: (path) => sendRequest(path, { method: 'DELETE' }),
  };
}
