import type { User } from '@drehpunkt/domain';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState, type EmptyStateProps } from '../../components/states/EmptyState';
import { formatHandle } from '../../i18n/textFormat';
import { useShareInvite } from './useShareInvite';

interface InviteStateProps extends Pick<EmptyStateProps, 'icon' | 'title'> {
  user: User;
  /** Defaults to a hint with the user's own handle. */
  message?: string;
}

/** An empty state whose action shares the user's invite link. */
export function InviteState({ user, message, ...stateProps }: InviteStateProps): ReactNode {
  const { t } = useTranslation();
  const shareInvite = useShareInvite(user.handle);
  return (
    <EmptyState
      artwork="durum"
      message={message ?? t('friends.invite.hint', { handle: formatHandle(user.handle) })}
      {...stateProps}
    >
      <Button icon={Share} label={t('friends.invite.action')} onPress={shareInvite} />
    </EmptyState>
  );
}
