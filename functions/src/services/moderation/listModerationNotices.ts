import { isDeepStrictEqual } from 'node:util';
import { DAY_MS, type ModerationLogEntry, type ModerationNotice, type User } from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { runReadOnly, type TransactionScope } from '../transactionScope';
import { readShopName } from './listModerationLog';
import { getModerationLogCollection } from './moderationLog';

const NOTICE_LIFETIME_MS = 30 * DAY_MS;
const MAX_ENTRY_COUNT = 50;

/** Newest first. A suspension is listed while it lasts, and any other measure for 30 days unless it is reversed. */
export function listModerationNotices(context: ServiceContext, user: User): Promise<ModerationNotice[]> {
  const cutoffMs = context.now.getTime() - NOTICE_LIFETIME_MS;

  return runReadOnly(context, async (scope) => {
    const notices: ModerationNotice[] = [];
    for (const entry of await readLatestEntries(scope, user.id)) {
      const kind = getNoticeKind(entry);
      const isCurrent = kind === 'suspended' ? user.isSuspended : entry.createdAtMs > cutoffMs;
      if (!kind || !isCurrent) continue;
      notices.push({ id: entry.id, kind, shopName: await readShopName(scope, entry.shopId), reason: entry.reason });
    }
    return notices;
  });
}

/** Returns the newest entry about each subject. */
async function readLatestEntries({ db, transaction }: TransactionScope, userId: string): Promise<ModerationLogEntry[]> {
  const query = getModerationLogCollection(db)
    .where('userId', '==', userId)
    .where('subject.kind', 'in', ['photo', 'shop', 'user'])
    .orderBy('createdAtMs', 'desc')
    .limit(MAX_ENTRY_COUNT);
  const entries = (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
  return entries.filter((entry) => entry === entries.find(({ subject }) => isDeepStrictEqual(subject, entry.subject)));
}

function getNoticeKind({ action, subject }: ModerationLogEntry): ModerationNotice['kind'] | null {
  if (action === 'suspend') return 'suspended';
  if (action === 'revokeOwnership') return 'ownershipRevoked';
  if (action === 'hide') return subject.kind === 'photo' ? 'photoHidden' : 'shopHidden';
  return null;
}
