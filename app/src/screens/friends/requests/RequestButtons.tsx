// A snapshot can unmount a button before its call returns, and the callbacks of `mutate` would then not run.
import type { FriendRequest } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useCallableMutation } from '../../../api/useCallableMutation';
import { Button } from '../../../components/controls/Button';
import { showErrorToast, showToast } from '../../../components/overlays/toastStore';
import { formatHandle } from '../../../i18n/textFormat';
import { usePushPermission } from '../../../session/usePushPermission';

interface RequestActionButtonProps {
  action: 'accept' | 'decline' | 'cancel';
  request: FriendRequest;
  style?: StyleProp<ViewStyle>;
}

export function RequestActionButton({ action, request, style }: RequestActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const { requestPermissionOnce } = usePushPermission();
  const mutation = useCallableMutation(`${action}FriendRequest`);

  async function runAction(): Promise<void> {
    await mutation.mutateAsync({ userId: action === 'cancel' ? request.addresseeId : request.requesterId });
    showToast(t(`friends.requests.done.${action}`, { handle: formatHandle(request.requester.handle) }));
    if (action === 'accept') requestPermissionOnce();
  }

  return (
    <Button
      label={t(`friends.requests.${action}`)}
      variant={action === 'accept' ? 'primary' : 'secondary'}
      isCompact
      isLoading={mutation.isPending}
      onPress={() => runAction().catch(showErrorToast)}
      style={style}
    />
  );
}

export function SendRequestButton({ handle }: { handle: string }): ReactNode {
  const { t } = useTranslation();
  const { requestPermissionOnce } = usePushPermission();
  const mutation = useCallableMutation('sendFriendRequest');

  async function sendRequest(): Promise<void> {
    await mutation.mutateAsync({ handle });
    showToast(t('friends.requests.done.send', { handle: formatHandle(handle) }));
    requestPermissionOnce();
  }

  return (
    <Button
      label={t('friends.requests.send')}
      variant="inverse"
      isCompact
      isLoading={mutation.isPending}
      onPress={() => sendRequest().catch(showErrorToast)}
    />
  );
}
