import type { FriendRequest, User } from '@drehpunkt/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFriendRequests } from '../../../api/friends';
import { AppText } from '../../../components/display/AppText';
import { Column } from '../../../components/layout/Column';
import { ScreenList } from '../../../components/layout/ScreenList';
import { QueryStates } from '../../../components/states/QueryStates';
import { SPACING } from '../../../theme';
import { InviteState } from '../InviteState';
import { UserRowSkeletons } from '../UserRowSkeletons';
import { IncomingRequestCard, OutgoingRequestRow } from './RequestItems';

export function RequestList({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const query = useFriendRequests(user);
  const incomingRequests = query.data?.filter((request) => request.addresseeId === user.id) ?? [];
  const outgoingRequests = query.data?.filter((request) => request.requesterId === user.id) ?? [];

  function renderRequest({ item: request, index }: { item: FriendRequest; index: number }): ReactElement {
    const isIncoming = request.addresseeId === user.id;
    const RequestItem = isIncoming ? IncomingRequestCard : OutgoingRequestRow;
    return (
      <Column gap="sm">
        {(index === 0 || index === incomingRequests.length) && (
          <AppText role="heading" variant="overline" color="textMuted" style={index > 0 && styles.secondHeading}>
            {t(isIncoming ? 'friends.requests.incoming' : 'friends.requests.outgoing')}
          </AppText>
        )}
        <RequestItem key={request.id} request={request} />
      </Column>
    );
  }

  return (
    <QueryStates
      query={query}
      layout="list"
      skeleton={<UserRowSkeletons />}
      emptyState={<InviteState user={user} icon={UserPlus} title={t('friends.requests.emptyTitle')} />}
    >
      {() => (
        <ScreenList
          separator="gap"
          data={[...incomingRequests, ...outgoingRequests]}
          keyExtractor={(request) => request.id}
          renderItem={renderRequest}
          onRefresh={query.refetch}
        />
      )}
    </QueryStates>
  );
}

const styles = StyleSheet.create({
  secondHeading: { marginTop: SPACING.md },
});
