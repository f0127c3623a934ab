import {
  QUEUE_COLLECTION_IDS,
  type Claim,
  type IssueReport,
  type ModeratedContent,
  type ModerationCursor,
  type ModerationLogItem,
  type ModerationNotice,
  type ModerationPage,
  type PriceReportItem,
  type QueueItem,
  type QueueKind,
  type ReportTarget,
  type Submission,
} from '@drehpunkt/domain';
import {
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { documentId, limit, orderBy, startAfter, where, type QueryConstraint } from 'firebase/firestore';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';
import { createUserKey } from './queryKeys';
import { useDocumentPages } from './useDocumentPages';

const PAGE_SIZE = 20;

function createModerationKey(...parts: unknown[]): QueryKey {
  return ['moderation', ...parts];
}

/** A decision can change any queue, the log and any shop. */
export async function refreshModeratedData(queryClient: QueryClient): Promise<void> {
  const queryKeys = [createModerationKey(), ['shop'], ['nearbyShops']];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

function createQueueConstraints(kind: QueueKind): QueryConstraint[] {
  const constraints = [where('status', '==', 'pending'), orderBy('createdAtMs'), orderBy(documentId())];
  return QUEUE_COLLECTION_IDS[kind] === 'submissions' ? [where('kind', '==', kind), ...constraints] : constraints;
}

async function fetchQueuePage(backend: Backend, kind: QueueKind, previous: QueueItem | null): Promise<QueueItem[]> {
  const path = QUEUE_COLLECTION_IDS[kind];
  const constraints = [...createQueueConstraints(kind), limit(PAGE_SIZE)];
  if (previous) constraints.push(startAfter(previous.createdAtMs, previous.id));

  switch (kind) {
    case 'claim':
      return (await backend.getDocuments<Claim>(path, constraints)).map((claim) => ({ ...claim, kind }));
    case 'report':
      return (await backend.getDocuments<IssueReport>(path, constraints)).map((report) => ({ ...report, kind }));
    default:
      return backend.getDocuments<Submission>(path, constraints);
  }
}

/** The pending items, oldest first. */
export function useQueueItems(kind: QueueKind): UseInfiniteQueryResult<QueueItem[]> {
  const { backend } = useServices();
  return useDocumentPages<QueueItem>({
    queryKey: createModerationKey('queue', kind),
    pageSize: PAGE_SIZE,
    fetchPage: (lastItem) => fetchQueuePage(backend, kind, lastItem),
    staleTime: 0,
  });
}

export function useQueueCount(kind: QueueKind): UseQueryResult<number> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createModerationKey('count', kind),
    queryFn: () => backend.countDocuments(QUEUE_COLLECTION_IDS[kind], createQueueConstraints(kind)),
    staleTime: 0,
  });
}

/** Not cached after unmounting, because its photo URLs expire. */
export function useModeratedContent(target: ReportTarget): UseQueryResult<ModeratedContent | null> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createModerationKey('content', target),
    queryFn: () => backend.callFunction('getModeratedContent', { target }),
    gcTime: 0,
  });
}

function usePagedItems<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: ModerationCursor) => Promise<ModerationPage<Item>>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }: { pageParam: ModerationCursor }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page: ModerationPage<Item>) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    gcTime: 0,
  });
}

export function useModerationLog(): UseInfiniteQueryResult<ModerationLogItem[]> {
  const { backend } = useServices();
  return usePagedItems(createModerationKey('log'), (cursor) => backend.callFunction('listModerationLog', { cursor }));
}

export function usePriceReports(shopId: string): UseInfiniteQueryResult<PriceReportItem[]> {
  const { backend } = useServices();
  return usePagedItems(createModerationKey('priceReports', shopId), (cursor) =>
    backend.callFunction('listPriceReports', { shopId, cursor }),
  );
}

/** `isSuspended` is part of the key, so that the notice follows the live user document. */
export function useModerationNotices(userId: string, isSuspended: boolean): UseQueryResult<ModerationNotice[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createUserKey(userId, 'moderationNotices', isSuspended),
    queryFn: () => backend.callFunction('listModerationNotices', {}),
  });
}
