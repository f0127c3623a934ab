import { getErrorCode, NOTIFICATION_TYPES } from '@drehpunkt/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsForeground, useIsOnline } from '../api/deviceState';
import { useServices } from '../services/appServices';
import { useCurrentUser } from './sessionStore';
import { syncPushToken } from './syncPushToken';
import { usePushPermission } from './usePushPermission';

/** Keeps the Android channels in the app's language, and the device token registered while a user is signed in. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const services = useServices();
  const { push, reportError } = services;
  const userId = useCurrentUser()?.id;
  const { permission } = usePushPermission();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [latestToken, setLatestToken] = useState<string>();

  const { mutate: startSync } = useMutation({
    // Mutations of one scope run in sequence.
    scope: { id: 'pushToken' },
    mutationFn: () => syncPushToken(services),
    onError: (error) => {
      if (getErrorCode(error) !== 'offline') reportError(error);
    },
  });

  useEffect(() => {
    for (const type of NOTIFICATION_TYPES)
      push.setChannelName(type, t(`notifications.channels.${type}`)).catch(reportError);
  }, [push, reportError, t]);

  useEffect(() => push.watchToken(setLatestToken), [push]);

  useEffect(() => startSync(), [startSync, userId, permission, latestToken, isOnline, isForeground]);
}
