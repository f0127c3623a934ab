import type { FriendRequest, User, UserSummary } from '@drehpunkt/domain';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendRequests, useRankingProfiles, useUserSearch } from '../../../api/friends';
import { ScreenList } from '../../../components/layout/ScreenList';
import { QueryStates } from '../../../components/states/QueryStates';
import { formatHandle } from '../../../i18n/textFormat';
import { useStackNavigation } from '../../../routes';
import { InviteState } from '../InviteState';
import { UserRow } from '../UserRow';
import { UserRowSkeletons } from '../UserRowSkeletons';
import { RequestActionButton, SendRequestButton } from './RequestButtons';

/** A result has no user id, so its relation to `user` is found by handle. */
export function UserSearchResults({ user, handlePrefix }: { user: User; handlePrefix: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useUserSearch(handlePrefix);
  const { data: profiles = [], isPending, isPlaceholderData } = useRankingProfiles(user);
  const areFriendsKnown = !isPending && !isPlaceholderData;
  const requests = useFriendRequests(user).data ?? [];

  function renderResult({ item: result }: { item: UserSummary }): ReactElement {
    const { handle } = result;
    if (handle === user.handle) return <UserRow user={result} subtitle={t('friends.you')} />;

    const friend = profiles.find((profile) => profile.handle === handle);
    if (friend) {
      return (
        <UserRow
          user={result}
          subtitle={t('friends.search.isFriend')}
          onPress={() => navigation.navigate('FriendProfile', { userId: friend.id })}
        />
      );
    }

    const request = requests.find(
      ({ requester, addressee }) => requester.handle === handle || addressee.handle === handle,
    );
    if (request) return <PendingUserRow result={result} request={request} />;
    return <UserRow user={result} button={areFriendsKnown && <SendRequestButton key={handle} handle={handle} />} />;
  }

  const emptyState = (
    <InviteState
      user={user}
      icon={Search}
      title={t('friends.search.emptyTitle')}
      message={t('friends.search.emptyMessage', { handle: formatHandle(handlePrefix) })}
    />
  );
  return (
    <QueryStates query={query} layout="list" skeleton={<UserRowSkeletons />} emptyState={emptyState}>
      {(results) => (
        <ScreenList
          separator="divider"
          data={results}
          keyExtractor={(result) => result.handle}
          renderItem={renderResult}
        />
      )}
    </QueryStates>
  );
}

function PendingUserRow({ result, request }: { result: UserSummary; request: FriendRequest }): ReactNode {
  const { t } = useTranslation();
  const isIncoming = request.requester.handle === result.handle;
  return (
    <UserRow
      user={result}
      subtitle={t(isIncoming ? 'friends.requests.received' : 'friends.requests.pending')}
      button={<RequestActionButton key={request.id} action={isIncoming ? 'accept' : 'cancel'} request={request} />}
    />
  );
}
