import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationLog } from '../../api/moderation';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { NextPageFooter } from '../../components/states/NextPageFooter';
import { QueryStates } from '../../components/states/QueryStates';
import { CardSkeletons } from '../../components/states/Skeleton';
import { useStackNavigation } from '../../routes';
import { LogEntryCard } from './LogEntryCard';
import { ModeratorGuard } from './ModeratorGuard';
import type { PromptProps } from './prompts';

export function ModerationLogScreen(): ReactNode {
  return <ModeratorGuard>{(props) => <ModerationLog {...props} />}</ModeratorGuard>;
}

function ModerationLog({ openPrompt }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const query = useModerationLog();

  return (
    <Screen header={<StackHeader title={t('admin.log.title')} />} isScrollable={false}>
      <QueryStates query={query} layout="list" skeleton={<CardSkeletons />} emptyState={<EmptyLog />}>
        {(entries) => (
          <ScreenList
            data={entries}
            separator="gap"
            keyExtractor={(entry) => entry.id}
            renderItem={({ item }) => <LogEntryCard entry={item} openPrompt={openPrompt} />}
            ListFooterComponent={<NextPageFooter query={query} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryStates>
    </Screen>
  );
}

function EmptyLog(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <EmptyState
      artwork="durum"
      icon={ScrollText}
      title={t('admin.log.emptyTitle')}
      message={t('admin.log.emptyMessage')}
    >
      <Button label={t('admin.log.openQueue')} onPress={() => navigation.popTo('AdminQueue')} />
    </EmptyState>
  );
}
