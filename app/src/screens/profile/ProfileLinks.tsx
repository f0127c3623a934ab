import type { User } from '@drehpunkt/domain';
import { useIsFocused } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnedShops } from '../../api/ownedShops';
import { useIncomingRequestCount } from '../../components/friends/useIncomingRequestCount';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { useStackNavigation } from '../../routes';

/** Renders nothing unless the user owns a shop or is a moderator. */
export function RoleLinks({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: ownedShops = [] } = useOwnedShops(user.id, useIsFocused());
  const isOwner = ownedShops.length > 0;
  const isModerator = user.role === 'moderator';
  if (!isOwner && !isModerator) return null;

  return (
    <ListCard>
      {isOwner && (
        <ListRow
          icon={Store}
          title={t('profile.links.owner')}
          subtitle={ownedShops.map((shop) => shop.name).join(' · ')}
          onPress={() => navigation.navigate('OwnerDashboard')}
        />
      )}
      {isModerator && (
        <ListRow
          icon={ShieldCheck}
          title={t('profile.links.admin')}
          onPress={() => navigation.navigate('AdminQueue')}
        />
      )}
    </ListCard>
  );
}

export function ActivityLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requestCount = useIncomingRequestCount();

  return (
    <ListCard>
      <ListRow
        icon={CalendarDays}
        title={t('profile.links.history')}
        onPress={() => navigation.navigate('VisitHistory')}
      />
      <ListRow
        icon={Users}
        title={t('profile.links.friends')}
        subtitle={requestCount > 0 ? t('profile.links.friendRequests', { count: requestCount }) : undefined}
        onPress={() => navigation.navigate('Friends', { section: requestCount > 0 ? 'requests' : 'ranking' })}
      />
      <ListRow
        icon={HandHeart}
        title={t('profile.links.contributions')}
        onPress={() => navigation.navigate('Contributions')}
      />
    </ListCard>
  );
}
