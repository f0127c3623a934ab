import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { uploadPhoto } from '../api/photos';
import { listVisitQueryKeys } from '../api/visit';
import { useServices, type AppServices } from '../services/appServices';
import { getCurrentUser, useCurrentUser } from '../session/sessionStore';
import type { QueuedVisit } from './queuedVisit';
import type { VisitTransport } from './sendQueuedVisit';
import { createVisitQueue, type VisitQueue } from './visitQueue';
import { createVisitQueueStorage } from './visitQueueStorage';
import { createVisitQueueStore, type VisitQueueState } from './visitQueueStore';

/** A mounted app has one query client, and so one queue. */
const queueByQueryClient = new WeakMap<QueryClient, VisitQueue>();

function createAppQueue(services: AppServices, queryClient: QueryClient): VisitQueue {
  const transport: VisitTransport = {
    canSend: (userId) => onlineManager.isOnline() && getCurrentUser()?.id === userId,
    uploadPhoto: (photo) => uploadPhoto(services, photo, 'visit'),
    logVisit: (request) => services.backend.callFunction('logVisit', request),
    onVisitSynced(visit) {
      for (const queryKey of listVisitQueryKeys(visit)) void queryClient.invalidateQueries({ queryKey });
    },
  };
  const store = createVisitQueueStore(createVisitQueueStorage(AsyncStorage), services.photoFiles);
  return createVisitQueue(store, transport, services.reportError);
}

function getAppQueue(services: AppServices, queryClient: QueryClient): VisitQueue {
  const queue = queueByQueryClient.get(queryClient) ?? createAppQueue(services, queryClient);
  queueByQueryClient.set(queryClient, queue);
  return queue;
}

export function useVisitQueue(): VisitQueue {
  return getAppQueue(useServices(), useQueryClient());
}

export function useVisitQueueState<Selection>(selectState: (state: VisitQueueState) => Selection): Selection {
  return useStore(useVisitQueue().store, selectState);
}

/** The current user's queued visits, newest first. */
export function useQueuedVisits(): QueuedVisit[] {
  const userId = useCurrentUser()?.id;
  const visits = useVisitQueueState((state) => state.visits);
  return useMemo(
    () =>
      visits.filter((visit) => visit.userId === userId).sort((first, second) => second.visitedAtMs - first.visitedAtMs),
    [visits, userId],
  );
}
