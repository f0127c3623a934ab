import { randomUUID } from 'node:crypto';
import type { MediaStore } from '../../src/integrations/mediaStore';

/** Defines the tests that every MediaStore must pass. */
export function defineMediaStoreContract(getStore: () => MediaStore) {
  let path: string;

  function uploadBytes(bytes: Buffer) {
    return getStore().upload({ bytes, contentType: 'image/jpeg' }, path);
  }

  async function downloadFile() {
    const response = await fetch(await getStore().getUrl(path));
    const bytes = Buffer.from(await response.arrayBuffer());
    return { bytes, status: response.status, contentType: response.headers.get('content-type') };
  }

  beforeEach(() => {
    path = `photos/${randomUUID()}-full.jpg`;
  });

  afterEach(() => getStore().delete(path));

  it('serves an uploaded file with its content type', async () => {
    await uploadBytes(Buffer.from([0xff, 0xd8, 0x00]));

    expect(await downloadFile()).toEqual({
      status: 200,
      contentType: 'image/jpeg',
      bytes: Buffer.from([0xff, 0xd8, 0x00]),
    });
  });

  it('stores a file of 1,000,000 bytes completely', async () => {
    await uploadBytes(Buffer.alloc(1_000_000, 7));

    expect((await downloadFile()).bytes).toHaveLength(1_000_000);
  });

  it('replaces a file that is uploaded again', async () => {
    await uploadBytes(Buffer.from('first'));

    await uploadBytes(Buffer.from('second'));

    expect((await downloadFile()).bytes.toString()).toBe('second');
  });

  it('no longer serves a deleted file', async () => {
    await uploadBytes(Buffer.from('photo'));

    await getStore().delete(path);

    expect((await downloadFile()).status).toBe(404);
  });

  it('deletes a missing file without an error', async () => {
    await expect(getStore().delete(path)).resolves.toBeUndefined();
  });
}
