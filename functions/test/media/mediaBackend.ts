import sharp from 'sharp';
import { createTestBackend } from '../support/testBackend';

export function createImage(width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

async function verifyIdToken(token: string) {
  if (!token.startsWith('token-')) throw new Error('Invalid ID token');
  return { uid: token.replace('token-', '') };
}

/** Adds requests to the HTTP functions. The ID token `token-alice` identifies alice. */
export function createMediaBackend() {
  const backend = createTestBackend({ auth: { verifyIdToken } });

  async function sendRequest(name: string, request: object) {
    const result = { status: 200, body: undefined, location: undefined };
    const response = {
      on: () => {},
      getHeader: () => {},
      setHeader: () => {},
      set: () => response,
      status(status) {
        result.status = status;
        return response;
      },
      json: (body) => Object.assign(result, { body: JSON.parse(JSON.stringify(body)) }),
      redirect: (location) => Object.assign(result, { status: 302, location }),
    };
    await backend.functions[name]({ headers: {}, ...request }, response);
    return result;
  }

  return {
    ...backend,
    uploadPhoto: (rawBody: Buffer, { token = 'token-alice', uploadId = 'upload-1', purpose = 'visit' } = {}) =>
      sendRequest('uploadPhoto', {
        rawBody,
        query: { uploadId, purpose },
        headers: { authorization: `Bearer ${token}` },
      }),
    getPhoto: (id: string, size = 'full') => sendRequest('getPhoto', { query: { id, size } }),
  };
}
