import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Ignored by git; holds everything that development and tests write. */
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, '.local');
export const LOG_DIRECTORY = path.join(LOCAL_DIRECTORY, 'logs');

/** Holds the emulator export, media files and the push log. Test runs set their own directory. */
export function getDataDirectory(): string {
  return process.env.DREHPUNKT_DATA_DIRECTORY ?? path.join(LOCAL_DIRECTORY, 'data');
}
