import { AppError, type ContributionFields, type IssueReport, type Submission, type User } from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';

export type Author = Pick<User, 'id' | 'handle'>;

export function getSubmissionCollection(db: Firestore): Collection<Submission> {
  return getCollection(db, 'submissions');
}

export function getIssueReportCollection(db: Firestore): Collection<IssueReport> {
  return getCollection(db, 'issueReports');
}

export function createPendingFields(id: string, author: Author, now: Date): ContributionFields {
  return { id, userId: author.id, handle: author.handle, status: 'pending', reason: null, createdAtMs: now.getTime() };
}

/** `stored` is the document with the request's id. Throws if it belongs to another user. */
export function isRepeatedRequest(stored: ContributionFields | undefined, author: Author): boolean {
  if (stored && stored.userId !== author.id) {
    throw new AppError('permission-denied', `id ${stored.id} belongs to another user`);
  }
  return stored !== undefined;
}
