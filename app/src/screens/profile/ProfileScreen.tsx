import type { Profile, User } from '@drehpunkt/domain';
import { useQueryClient } from '@tanstack/react-query';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../api/profiles';
import { createUserKey } from '../../api/queryKeys';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { TabHeader } from '../../components/layout/TabHeader';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { ProfileTotals } from '../../components/profile/ProfileTotals';
import { TopShopList } from '../../components/profile/TopShopList';
import { WeeklyVisitsCard } from '../../components/profile/WeeklyVisitsCard';
import { GuestScreen } from '../../components/states/GuestScreen';
import { QueryStates } from '../../components/states/QueryStates';
import { useStackNavigation } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { useQueuedVisits } from '../../sync/useVisitQueue';
import { SPACING } from '../../theme';
import { AchievementPreview } from './AchievementPreview';
import { ConnectionBanner } from './ConnectionBanner';
import { ModerationNotices } from './ModerationNotices';
import { NoVisitsState } from './NoVisitsState';
import { ActivityLinks, RoleLinks } from './ProfileLinks';
import { ProfileSkeleton } from './ProfileSkeleton';
import { QueuedVisits, RecentVisits } from './RecentVisits';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (user) return <UserProfile user={user} />;

  const header = (
    <TabHeader title={t('common.tabs.profile')}>
      <SettingsButton />
    </TabHeader>
  );
  return <GuestScreen feature="profile" header={header} />;
}

function UserProfile({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const query = useProfile(user.id);

  function refreshProfile(): Promise<void> {
    query.refetch();
    return queryClient.invalidateQueries({ queryKey: createUserKey(user.id) });
  }

  const header = (
    <Row gap="sm" style={styles.header}>
      <Touchable
        accessibilityHint={t('profile.edit.title')}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.identity}
      >
        <ProfileHeader user={user} stateCount={query.data?.states.length ?? 0} />
      </Touchable>
      <SettingsButton />
    </Row>
  );
  return (
    <Screen header={header} onRefresh={refreshProfile}>
      <ConnectionBanner query={query} />
      <ModerationNotices user={user} />
      <QueuedVisits />
      <RoleLinks user={user} />
      <QueryStates query={query} layout="section" skeleton={<ProfileSkeleton />} emptyState={null}>
        {(profile) => <ProfileStats profile={profile} />}
      </QueryStates>
      <RecentVisits userId={user.id} />
      <ActivityLinks />
    </Screen>
  );
}

function ProfileStats({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const hasQueuedVisits = useQueuedVisits().length > 0;

  if (profile.visitCount === 0) {
    return (
      <>
        {!hasQueuedVisits && <NoVisitsState isCompact />}
        <AchievementPreview profile={profile} />
      </>
    );
  }
  return (
    <>
      <ProfileTotals profile={profile} />
      <WeeklyVisitsCard profile={profile} />
      <AchievementPreview profile={profile} />
      <Section title={t('profile.topShops')}>
        <TopShopList shops={profile.topShops} />
      </Section>
    </>
  );
}

function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return <IconButton icon={Settings} label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  identity: { flex: 1 },
});
