import { ACHIEVEMENTS, listAchievementProgress, type Profile } from '@drehpunkt/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/profiles';
import { AchievementGrid } from '../../components/achievements/AchievementGrid';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { TopShopList } from '../../components/profile/TopShopList';
import { EmptyState } from '../../components/states/EmptyState';
import { GuestScreen } from '../../components/states/GuestScreen';
import { QueryStates } from '../../components/states/QueryStates';
import { ListCardSkeleton, Skeleton, TitleSkeleton } from '../../components/states/Skeleton';
import type { StackScreenProps } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { StatsComparison } from './StatsComparison';
import { useRemoveFriendAction } from './useRemoveFriendAction';
import { UserMenu } from './UserMenu';

export function FriendProfileScreen({ route, navigation }: StackScreenProps<'FriendProfile'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const friendId = route.params.userId;
  if (!user) return <GuestScreen feature="friends" header={<StackHeader />} />;
  if (user.friendIds.includes(friendId)) return <FriendProfile key={friendId} userId={user.id} friendId={friendId} />;

  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        artwork="box"
        icon={Lock}
        title={t('friends.profile.privateTitle')}
        message={t('friends.profile.privateMessage')}
      >
        <Button label={t('friends.profile.showFriends')} onPress={() => navigation.popTo('Friends')} />
      </EmptyState>
    </Screen>
  );
}

function FriendProfile({ userId, friendId }: { userId: string; friendId: string }): ReactNode {
  const query = useProfile(friendId);
  const ownProfile = useProfile(userId).data;

  return (
    <Screen
      header={<StackHeader>{query.data && <FriendMenu profile={query.data} />}</StackHeader>}
      onRefresh={query.refetch}
    >
      <QueryStates query={query} skeleton={<FriendProfileSkeleton />} emptyState={null}>
        {(profile) => (
          <>
            <ProfileHeader user={profile} stateCount={profile.states.length} />
            <StatsComparison friendProfile={profile} ownProfile={ownProfile} />
            <TopShops profile={profile} />
            <EarnedAchievements profile={profile} />
          </>
        )}
      </QueryStates>
    </Screen>
  );
}

function FriendMenu({ profile }: { profile: Profile }): ReactNode {
  const removeAction = useRemoveFriendAction(profile.id, profile.displayName);
  return <UserMenu userId={profile.id} name={profile.displayName} extraActions={[removeAction]} />;
}

function TopShops({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('friends.profile.topShops')}>
      {profile.topShops.length > 0 ? (
        <TopShopList shops={profile.topShops} />
      ) : (
        <AppText color="textSecondary">{t('friends.profile.noVisits')}</AppText>
      )}
    </Section>
  );
}

function EarnedAchievements({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const items = listAchievementProgress(profile).filter((item) => item.isEarned);
  const fraction = (
    <AppText variant="caption" color="textMuted">
      {t('achievements.fraction', { value: items.length, total: ACHIEVEMENTS.length })}
    </AppText>
  );

  return (
    <Section title={t('achievements.title')} trailing={fraction}>
      {items.length > 0 ? (
        <AchievementGrid userId={profile.id} items={items} />
      ) : (
        <AppText color="textSecondary">{t('friends.profile.noAchievements')}</AppText>
      )}
    </Section>
  );
}

function FriendProfileSkeleton(): ReactNode {
  return (
    <>
      <Row gap="md">
        <Skeleton width={60} height={60} radius="pill" />
        <TitleSkeleton />
      </Row>
      <Skeleton height={360} radius="card" />
      <Skeleton width="40%" height={24} />
      <ListCardSkeleton rowCount={3} hasIcons />
    </>
  );
}
