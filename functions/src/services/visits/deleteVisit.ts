import type { DeleteVisitRequest, User } from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { runInTransaction } from '../transactionScope';
import { replaceVisit } from './applyVisitChange';
import { readVisit, requireAuthor } from './visitDocuments';

/** Idempotent: it succeeds if the visit does not exist. */
export function deleteVisit(context: ServiceContext, user: User, { id }: DeleteVisitRequest): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const visit = await readVisit(scope, id);
    if (!visit) return;
    requireAuthor(visit, user.id);
    await replaceVisit(scope, visit, null);
  });
}
