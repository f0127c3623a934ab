/** The fields shared by the results of `useQuery`, `useInfiniteQuery` and `useLiveQuery`. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => unknown;
}
