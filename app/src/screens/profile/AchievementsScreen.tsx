import { ACHIEVEMENTS, listAchievementProgress, type Profile } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/profiles';
import { AchievementGrid } from '../../components/achievements/AchievementGrid';
import { NextAchievementCard } from '../../components/achievements/NextAchievementCard';
import { AppText } from '../../components/display/AppText';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { GuestScreen } from '../../components/states/GuestScreen';
import { QueryStates } from '../../components/states/QueryStates';
import { Skeleton } from '../../components/states/Skeleton';
import { useCurrentUser } from '../../session/sessionStore';

export function AchievementsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const header = <StackHeader title={t('achievements.title')} />;
  if (!user) return <GuestScreen feature="profile" header={header} />;

  return (
    <Screen header={header}>
      <AllAchievements userId={user.id} />
    </Screen>
  );
}

function AllAchievements({ userId }: { userId: string }): ReactNode {
  const query = useProfile(userId);
  return (
    <QueryStates query={query} skeleton={<AchievementsSkeleton />} emptyState={null}>
      {(profile) => (
        <>
          <NextAchievementCard profile={profile} />
          <AchievementGroup profile={profile} isEarned />
          <AchievementGroup profile={profile} isEarned={false} />
        </>
      )}
    </QueryStates>
  );
}

function AchievementGroup({ profile, isEarned }: { profile: Profile; isEarned: boolean }): ReactNode {
  const { t } = useTranslation();
  const items = listAchievementProgress(profile).filter((item) => item.isEarned === isEarned);
  if (items.length === 0) return null;

  return (
    <Section
      title={t(isEarned ? 'achievements.earned' : 'achievements.locked')}
      trailing={
        <AppText variant="label" color="textMuted">
          {t('achievements.fraction', { value: items.length, total: ACHIEVEMENTS.length })}
        </AppText>
      }
    >
      <AchievementGrid userId={profile.id} items={items} />
    </Section>
  );
}

function AchievementsSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={80} radius="card" />
      <Skeleton width="40%" height={24} />
      <Row gap="screen" justify="space-around" isWrapping>
        {Array.from({ length: 12 }, (_, index) => (
          <Skeleton key={index} width={68} height={68} radius="pill" />
        ))}
      </Row>
    </>
  );
}
