import { getBerlinDate, LIMITS, type ExportFile, type User } from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { requireQuota, type RateLimit } from '../rateLimits';
import { readUserData } from './readUserData';

const FORMAT_VERSION = 1;
const DAILY_LIMIT: RateLimit = { errorCode: 'export-daily-limit', maxCount: LIMITS.exportsPerDay, period: 'day' };

export async function exportAccountData(context: ServiceContext, user: User): Promise<ExportFile> {
  const { db, now } = context;
  await db.runTransaction(async (transaction) => {
    const quota = await requireQuota(context, transaction, DAILY_LIMIT, user.id);
    quota.incrementCounter();
  });

  const data = { formatVersion: FORMAT_VERSION, exportedAt: now, ...(await readUserData(context, user)) };
  return {
    fileName: `drehpunkt-${user.handle}-${getBerlinDate(now)}.json`,
    content: JSON.stringify(data, replaceTimeFields, 2),
  };
}

/** Replaces each field such as `createdAtMs` with `createdAt` in ISO 8601. */
function replaceTimeFields(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;

  const fields = Object.entries(value).map(([name, fieldValue]) => {
    if (!name.endsWith('AtMs')) return [name, fieldValue];
    return [name.replace(/Ms$/, ''), fieldValue === null ? null : new Date(fieldValue)];
  });
  return Object.fromEntries(fields);
}
