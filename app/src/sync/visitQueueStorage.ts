import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { array, number, object, string } from 'yup';
import type { QueuedVisit } from './queuedVisit';

const KEY_PREFIX = 'visitQueue/';
const FORMAT_VERSION = 1;

const rowSchema = object({
  version: number().required().oneOf([FORMAT_VERSION]),
  visit: object({
    id: string().required(),
    userId: string().required(),
    dish: object().required(),
    photos: array().required(),
  }).required(),
}).strict();

export interface VisitQueueStorage {
  /** A corrupt row, or one of another format version, is counted and left in place. */
  readVisits(): Promise<{ visits: QueuedVisit[]; unreadableRowCount: number }>;
  writeVisit(visit: QueuedVisit): Promise<void>;
  deleteVisit(visit: QueuedVisit): Promise<void>;
  deleteUserVisits(userId: string): Promise<void>;
}

function getRowKey({ userId, id }: QueuedVisit): string {
  return `${KEY_PREFIX}${userId}/${id}`;
}

function parseRow(json: string | null): QueuedVisit | null {
  try {
    const row: { visit: QueuedVisit } = JSON.parse(json ?? '');
    rowSchema.validateSync(row);
    return row.visit;
  } catch {
    return null;
  }
}

/** One row per visit, so that neither a write nor a corrupt row affects another visit. */
export function createVisitQueueStorage(asyncStorage: AsyncStorageStatic): VisitQueueStorage {
  async function listKeys(prefix: string): Promise<string[]> {
    return (await asyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    async readVisits() {
      const keys = await listKeys(KEY_PREFIX);
      const rows = await Promise.all(keys.map((key) => asyncStorage.getItem(key)));
      const visits = rows.flatMap((json) => parseRow(json) ?? []);
      return { visits, unreadableRowCount: rows.length - visits.length };
    },
    writeVisit: (visit) => asyncStorage.setItem(getRowKey(visit), JSON.stringify({ version: FORMAT_VERSION, visit })),
    deleteVisit: (visit) => asyncStorage.removeItem(getRowKey(visit)),
    async deleteUserVisits(userId) {
      const keys = await listKeys(`${KEY_PREFIX}${userId}/`);
      await Promise.all(keys.map((key) => asyncStorage.removeItem(key)));
    },
  };
}
