import { rankProfiles, type Profile, type RankingEntry, type User } from '@drehpunkt/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRankingProfiles } from '../../../api/friends';
import { useNow } from '../../../catalog/useNow';
import { Banner } from '../../../components/display/Banner';
import { ScreenList } from '../../../components/layout/ScreenList';
import { Section } from '../../../components/layout/Section';
import { QueryStates } from '../../../components/states/QueryStates';
import { SPACING } from '../../../theme';
import { InviteState } from '../InviteState';
import { Podium } from './Podium';
import { RankingRow } from './RankingRow';
import { RankingSkeleton } from './RankingSkeleton';

const PODIUM_SIZE = 3;

export function Ranking({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const query = useRankingProfiles(user);

  return (
    <QueryStates
      query={query}
      layout="list"
      skeleton={<RankingSkeleton />}
      isEmpty={() => user.friendIds.length === 0}
      emptyState={<InviteState user={user} icon={Trophy} title={t('friends.ranking.emptyTitle')} />}
    >
      {(profiles) => <RankingList profiles={profiles} onRefresh={query.refetch} />}
    </QueryStates>
  );
}

function renderEntry({ item }: { item: RankingEntry }): ReactElement {
  return <RankingRow entry={item} />;
}

function RankingList({ profiles, onRefresh }: { profiles: Profile[]; onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const entries = useMemo(() => rankProfiles(profiles, now), [profiles, now]);
  const podiumEntries = entries.slice(0, PODIUM_SIZE).filter((entry) => entry.visitCount > 0);

  const header = (
    <Section variant="overline" title={t('friends.ranking.period')}>
      {podiumEntries.length > 0 ? (
        <Podium entries={podiumEntries} />
      ) : (
        <Banner tone="accent" icon={Trophy} message={t('friends.ranking.noVisits')} />
      )}
    </Section>
  );
  return (
    <ScreenList
      separator="divider"
      data={entries.slice(podiumEntries.length)}
      keyExtractor={(entry) => entry.profile.id}
      renderItem={renderEntry}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
