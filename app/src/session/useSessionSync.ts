import type { User } from '@drehpunkt/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsForeground } from '../api/deviceState';
import { useServices } from '../services/appServices';
import { clearCurrentUser, getCurrentUser, setCurrentUser, useCurrentUser } from './sessionStore';

/** Keeps the stored user equal to the `users` document, and ends the session when the account or its token is gone. */
export function useSessionSync(): void {
  const { backend, reportError } = useServices();
  const isForeground = useIsForeground();
  const userId = useCurrentUser()?.id;
  const [authUserId, setAuthUserId] = useState<string | null>(null);

  useEffect(
    () =>
      backend.watchUserId((nextUserId) => {
        setAuthUserId(nextUserId);
        if (nextUserId === null) clearCurrentUser();
      }),
    [backend],
  );

  useEffect(() => {
    if (userId !== authUserId || !isForeground) return undefined;
    return backend.watchDocument<User>(`users/${userId}`, {
      onData: (user) => {
        if (user) setCurrentUser(replaceEqualDeep(getCurrentUser(), user));
        else backend.signOut().catch(reportError);
      },
      onError: reportError,
    });
  }, [backend, reportError, userId, authUserId, isForeground]);
}
