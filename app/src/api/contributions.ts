import type { Claim, IssueReport, ShopSubmission, Submission } from '@drehpunkt/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { documentId, limit, orderBy, startAfter, where } from 'firebase/firestore';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';
import { createUserKey } from './queryKeys';
import type { QueryState } from './queryState';
import { useDocumentPages } from './useDocumentPages';
import { useLiveQuery } from './useLiveQuery';

const PAGE_SIZE = 15;

export type Contribution = Submission | (Claim & { kind: 'claim' }) | (IssueReport & { kind: 'report' });

/** The order of the queries: newest first, then by descending id. */
function compareContributions(first: Contribution, second: Contribution): number {
  return second.createdAtMs - first.createdAtMs || (first.id < second.id ? 1 : -1);
}

/** Any one collection can fill the page, so each is asked for a full one. */
async function fetchPage(backend: Backend, userId: string, previous: Contribution | null): Promise<Contribution[]> {
  const constraints = [
    where('userId', '==', userId),
    orderBy('createdAtMs', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(previous ? [startAfter(previous.createdAtMs, previous.id)] : []),
    limit(PAGE_SIZE),
  ];
  const [submissions, claims, reports] = await Promise.all([
    backend.getDocuments<Submission>('submissions', constraints),
    backend.getDocuments<Claim>('claims', constraints),
    backend.getDocuments<IssueReport>('issueReports', constraints),
  ]);
  const contributions = [
    ...submissions,
    ...claims.map((claim): Contribution => ({ ...claim, kind: 'claim' })),
    ...reports.map((report): Contribution => ({ ...report, kind: 'report' })),
  ];
  return contributions.sort(compareContributions).slice(0, PAGE_SIZE);
}

/** Refetches whenever it is opened, because moderators decide without the app's knowledge. */
export function useContributions(userId: string): UseInfiniteQueryResult<Contribution[]> {
  const { backend } = useServices();
  return useDocumentPages<Contribution>({
    queryKey: createUserKey(userId, 'contributions'),
    pageSize: PAGE_SIZE,
    fetchPage: (lastContribution) => fetchPage(backend, userId, lastContribution),
    staleTime: 0,
  });
}

/** `userId` is `null` for a guest, who gets no data. */
export function usePendingShopSubmissions(userId: string | null): QueryState<ShopSubmission[]> {
  const { backend } = useServices();
  const constraints = [where('userId', '==', userId), where('kind', '==', 'shop'), where('status', '==', 'pending')];
  return useLiveQuery<ShopSubmission[]>(
    createUserKey(userId ?? '', 'pendingShopSubmissions'),
    userId === null ? null : (observer) => backend.watchDocuments('submissions', constraints, observer),
  );
}
