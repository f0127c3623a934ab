import type { Visit } from '@drehpunkt/domain';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { documentId, limit, orderBy, startAfter, where, type QueryConstraint } from 'firebase/firestore';
import { useServices } from '../services/appServices';
import { createUserKey } from './queryKeys';
import type { QueryState } from './queryState';
import { useDocumentPages } from './useDocumentPages';
import { useLiveQuery } from './useLiveQuery';

const RECENT_VISIT_COUNT = 3;
const PAGE_SIZE = 20;

/** Newest first. The id breaks ties, so that a page boundary skips no visit with an equal time. */
function createConstraints(userId: string, visitCount: number, previousVisit: Visit | null): QueryConstraint[] {
  return [
    where('userId', '==', userId),
    orderBy('visitedAtMs', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(previousVisit ? [startAfter(previousVisit.visitedAtMs, previousVisit.id)] : []),
    limit(visitCount),
  ];
}

/** Includes hidden visits, so `userId` must be the current user. */
export function useRecentVisits(userId: string): QueryState<Visit[]> {
  const { backend } = useServices();
  return useLiveQuery<Visit[]>(createUserKey(userId, 'recentVisits'), (observer) =>
    backend.watchDocuments('visits', createConstraints(userId, RECENT_VISIT_COUNT, null), observer),
  );
}

/** Includes hidden visits, so `userId` must be the current user. */
export function useVisitHistory(userId: string): UseInfiniteQueryResult<Visit[]> {
  const { backend } = useServices();
  return useDocumentPages<Visit>({
    queryKey: createUserKey(userId, 'visitHistory'),
    pageSize: PAGE_SIZE,
    fetchPage: (lastVisit) => backend.getDocuments('visits', createConstraints(userId, PAGE_SIZE, lastVisit)),
  });
}
