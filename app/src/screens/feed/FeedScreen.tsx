import type { User } from '@drehpunkt/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeed } from '../../api/feed/useFeed';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { useIncomingRequestCount } from '../../components/friends/useIncomingRequestCount';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { GuestScreen } from '../../components/states/GuestScreen';
import { QueryStates } from '../../components/states/QueryStates';
import { useStackNavigation } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { FeedList } from './FeedList';
import { FeedSkeleton } from './FeedSkeleton';

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!user) return <GuestScreen feature="friends" header={<TabHeader title={t('common.tabs.feed')} />} />;

  const hasFriends = user.friendIds.length > 0;
  return (
    <Screen header={<FeedHeader />} isScrollable={!hasFriends}>
      {hasFriends ? <LiveFeed user={user} /> : <EmptyFeed reason="noFriends" />}
    </Screen>
  );
}

function FeedHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requestCount = useIncomingRequestCount();

  return (
    <TabHeader title={t('common.tabs.feed')} overline={t('feed.overline')}>
      <IconButton
        icon={Trophy}
        label={t('friends.ranking.title')}
        onPress={() => navigation.navigate('Friends', { section: 'ranking' })}
      />
      <IconButton
        icon={UserPlus}
        label={
          requestCount > 0 ? t('profile.links.friendRequests', { count: requestCount }) : t('friends.requests.title')
        }
        badgeCount={requestCount}
        onPress={() => navigation.navigate('Friends', { section: 'requests' })}
      />
    </TabHeader>
  );
}

function LiveFeed({ user }: { user: User }): ReactNode {
  const query = useFeed(user);
  return (
    <QueryStates
      query={query}
      layout="list"
      skeleton={<FeedSkeleton cardCount={3} />}
      isEmpty={(feed) => feed.visits.length === 0 && !feed.hasMore}
      emptyState={<EmptyFeed reason="noVisits" />}
    >
      {(feed) => (
        <FeedList feed={feed} isLive={!query.error} onEndReached={query.loadNextPage} onRetry={query.refetch} />
      )}
    </QueryStates>
  );
}

function EmptyFeed({ reason }: { reason: 'noFriends' | 'noVisits' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState artwork="plate" icon={Users} title={t(`feed.${reason}.title`)} message={t(`feed.${reason}.message`)}>
      <Button
        icon={UserPlus}
        label={t('friends.add')}
        onPress={() => navigation.navigate('Friends', { section: 'requests' })}
      />
    </EmptyState>
  );
}
