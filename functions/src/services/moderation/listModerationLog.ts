import {
  getUndoRequest,
  type ListModerationLogRequest,
  type ModerationLogEntry,
  type ModerationLogItem,
  type ModerationPage,
} from '@drehpunkt/domain';
import { readUser } from '../auth/userDocuments';
import { getShopCollection } from '../collections';
import type { ServiceContext } from '../context';
import { getSubmissionCollection } from '../contributions/contributionDocuments';
import { readDocument } from '../documentReads';
import { runReadOnly, type TransactionScope } from '../transactionScope';
import { getModerationLogCollection } from './moderationLog';
import { readContent } from './readContent';
import { readPage } from './readPage';

export function listModerationLog(
  context: ServiceContext,
  { cursor }: ListModerationLogRequest,
): Promise<ModerationPage<ModerationLogItem>> {
  return runReadOnly(context, async (scope) => {
    const page = await readPage(scope, getModerationLogCollection(scope.db), 'createdAtMs', cursor);
    return { ...page, items: await Promise.all(page.items.map((entry) => readLogItem(scope, entry))) };
  });
}

async function readLogItem(scope: TransactionScope, entry: ModerationLogEntry): Promise<ModerationLogItem> {
  const undoRequest = getUndoRequest(entry);
  const [shopName, user, moderator, content] = await Promise.all([
    readShopName(scope, entry.shopId),
    readUser(scope, entry.userId),
    readUser(scope, entry.moderatorId),
    undoRequest && readContent(scope, undoRequest.target),
  ]);
  return { ...entry, shopName, userHandle: user?.handle ?? null, moderatorHandle: moderator?.handle ?? null, content };
}

/** The name of a rejected shop remains only on its submission. */
export async function readShopName(scope: TransactionScope, shopId: string | null): Promise<string | null> {
  const shop = await readDocument(scope, getShopCollection(scope.db), shopId);
  if (shop) return shop.name;
  return (await readDocument(scope, getSubmissionCollection(scope.db), shopId))?.shopName ?? null;
}
