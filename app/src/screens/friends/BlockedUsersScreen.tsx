import type { BlockedUser } from '@drehpunkt/domain';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createBlockedUsersKey, useBlockedUsers } from '../../api/friends';
import { useCallableMutation } from '../../api/useCallableMutation';
import { Avatar } from '../../components/artwork/Avatar';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/display/Banner';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { StackHeader } from '../../components/layout/StackHeader';
import { showErrorToast, showToast } from '../../components/overlays/toastStore';
import { EmptyState } from '../../components/states/EmptyState';
import { GuestScreen } from '../../components/states/GuestScreen';
import { QueryStates } from '../../components/states/QueryStates';
import { useFormatters } from '../../i18n/formatters';
import { useCurrentUser } from '../../session/sessionStore';
import { SPACING } from '../../theme';
import { UserRow } from './UserRow';
import { UserRowSkeletons } from './UserRowSkeletons';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const header = <StackHeader title={t('settings.blockedUsers')} />;
  if (!user) return <GuestScreen feature="friends" header={header} />;

  return (
    <Screen header={header} isScrollable={false}>
      <BlockedUserList userId={user.id} />
    </Screen>
  );
}

function BlockedUserList({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedUsers(userId);
  const emptyState = (
    <EmptyState
      artwork="box"
      icon={ShieldCheck}
      title={t('friends.blocked.emptyTitle')}
      message={t('friends.blocked.emptyMessage')}
    />
  );

  return (
    <QueryStates query={query} layout="list" skeleton={<UserRowSkeletons />} emptyState={emptyState}>
      {(blockedUsers) => (
        <ScreenList
          separator="divider"
          data={blockedUsers}
          keyExtractor={(blockedUser) => blockedUser.blockId}
          renderItem={({ item }) => <BlockedUserRow key={item.blockId} blockerId={userId} blockedUser={item} />}
          onRefresh={query.refetch}
          ListHeaderComponent={<Banner icon={Ban} message={t('friends.blocked.hint')} />}
          ListHeaderComponentStyle={styles.header}
        />
      )}
    </QueryStates>
  );
}

function BlockedUserRow({ blockerId, blockedUser }: { blockerId: string; blockedUser: BlockedUser }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const mutation = useCallableMutation('unblockUser', [createBlockedUsersKey(blockerId), ['shop']]);

  function unblockUser(): void {
    mutation
      .mutateAsync({ blockId: blockedUser.blockId })
      .then(() => showToast(t('friends.blocked.unblocked')), showErrorToast);
  }

  const subtitle = t('friends.blocked.since', { date: formatDate(blockedUser.createdAtMs, 'date') });
  const button = (
    <Button
      label={t('friends.blocked.unblock')}
      variant="secondary"
      isCompact
      isLoading={mutation.isPending}
      onPress={unblockUser}
    />
  );
  if (blockedUser.source === 'friendship') return <UserRow user={blockedUser} subtitle={subtitle} button={button} />;

  const { displayName } = blockedUser;
  return <ListRow title={displayName} subtitle={subtitle} leading={<Avatar name={displayName} />} trailing={button} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
