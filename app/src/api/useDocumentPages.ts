import { type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

interface DocumentPagesOptions<Model> {
  queryKey: QueryKey;
  pageSize: number;
  /** `lastDocument` ends the previous page, and is `null` for the first page. */
  fetchPage: (lastDocument: Model | null) => Promise<Model[]>;
  staleTime?: number;
}

/** Pages through a Firestore query. A page with fewer than `pageSize` documents is the last one. */
export function useDocumentPages<Model>({
  pageSize,
  fetchPage,
  ...queryOptions
}: DocumentPagesOptions<Model>): UseInfiniteQueryResult<Model[]> {
  const initialPageParam: { lastDocument: Model | null } = { lastDocument: null };

  return useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam.lastDocument),
    initialPageParam,
    getNextPageParam: (page) => {
      const lastDocument = page[pageSize - 1];
      return lastDocument ? { lastDocument } : null;
    },
    select: ({ pages }) => pages.flat(),
  });
}
