import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from '@drehpunkt/functions/src/integrations/mediaStore';
import { LOOPBACK_HOST, PORTS } from '../addresses';
import { getDataDirectory } from '../stack/paths';

/** `mediaPath` is normalized against the root first, so `..` cannot leave the media directory. */
export function getMediaFilePath(mediaPath: string): string {
  return path.join(getDataDirectory(), 'media', path.posix.normalize(`/${mediaPath}`));
}

export function createDiskMediaStore(port = PORTS.media): MediaStore {
  const host = process.env.DREHPUNKT_PUBLIC_HOST ?? LOOPBACK_HOST;
  return {
    async upload(file, mediaPath) {
      await mkdir(path.dirname(getMediaFilePath(mediaPath)), { recursive: true });
      await writeFile(getMediaFilePath(mediaPath), file.bytes);
    },
    getUrl: async (mediaPath) => `http://${host}:${port}/${mediaPath}`,
    delete: (mediaPath) => rm(getMediaFilePath(mediaPath), { force: true }),
  };
}
