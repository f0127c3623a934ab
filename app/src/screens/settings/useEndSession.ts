import { useServices } from '../../services/appServices';
import { clearCurrentUser } from '../../session/sessionStore';
import { useVisitQueue } from '../../sync/useVisitQueue';

/**
 * Returns a function that signs out without asking and erases the queued visits of `userId`. It needs no connection.
 * `useSessionCleanup` erases the user's other data.
 */
export function useEndSession(): (userId: string) => Promise<void> {
  const { backend } = useServices();
  const visitQueue = useVisitQueue();

  return async (userId) => {
    await backend.signOut();
    clearCurrentUser();
    await visitQueue.eraseVisits(userId);
  };
}
