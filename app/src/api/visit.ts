import { AppError, type Visit } from '@drehpunkt/domain';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';
import { fetchVisibleDocument } from './fetchVisibleDocument';
import { createShopKey, createUserKey } from './queryKeys';

/** The queries that logging, editing or deleting the visit makes stale. */
export function listVisitQueryKeys({ shopId, userId }: Pick<Visit, 'shopId' | 'userId'>): QueryKey[] {
  return [createShopKey(shopId), createUserKey(userId)];
}

async function fetchVisit(backend: Backend, visitId: string): Promise<Visit> {
  const visit = await fetchVisibleDocument<Visit>(backend, `visits/${visitId}`);
  if (!visit) throw new AppError('not-found', `No visible visit has visitId ${visitId}`);
  return visit;
}

/** Fetched once per mount and never cached, because it supplies the initial values of a form. */
export function useVisit(visitId: string): UseQueryResult<Visit> {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['visit', visitId],
    queryFn: () => fetchVisit(backend, visitId),
    staleTime: Infinity,
    gcTime: 0,
  });
}
