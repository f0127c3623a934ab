import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContributions } from '../../api/contributions';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { GuestScreen } from '../../components/states/GuestScreen';
import { NextPageFooter } from '../../components/states/NextPageFooter';
import { QueryStates } from '../../components/states/QueryStates';
import { CardSkeletons } from '../../components/states/Skeleton';
import { useStackNavigation } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { ContributionCard } from './ContributionCard';

export function ContributionsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const header = <StackHeader title={t('profile.links.contributions')} />;
  if (!user) return <GuestScreen feature="contributions" header={header} />;

  return (
    <Screen header={header} isScrollable={false}>
      <ContributionList userId={user.id} />
    </Screen>
  );
}

function ContributionList({ userId }: { userId: string }): ReactNode {
  const query = useContributions(userId);

  return (
    <QueryStates query={query} layout="list" skeleton={<CardSkeletons />} emptyState={<NoContributionsState />}>
      {(contributions) => (
        <ScreenList
          separator="gap"
          data={contributions}
          keyExtractor={({ id }) => id}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => <ContributionCard contribution={item} />}
          onRefresh={query.refetch}
          ListFooterComponent={<NextPageFooter query={query} />}
        />
      )}
    </QueryStates>
  );
}

function NoContributionsState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <EmptyState
      artwork="box"
      icon={HandHeart}
      title={t('contributions.list.emptyTitle')}
      message={t('contributions.list.emptyMessage')}
    >
      <Button label={t('map.addShop')} onPress={() => navigation.navigate('AddShop')} />
    </EmptyState>
  );
}
