import type { QueueKind } from '@drehpunkt/domain';
import { useQueryClient } from '@tanstack/react-query';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { refreshModeratedData, useQueueItems } from '../../api/moderation';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { NextPageFooter } from '../../components/states/NextPageFooter';
import { QueryStates } from '../../components/states/QueryStates';
import { ListCardSkeleton, Skeleton } from '../../components/states/Skeleton';
import { useStackNavigation } from '../../routes';
import { ModeratorGuard } from './ModeratorGuard';
import type { PromptProps } from './prompts';
import { KindChips } from './queue/KindChips';
import { QueueItems } from './queue/QueueItems';

export function AdminQueueScreen(): ReactNode {
  return <ModeratorGuard>{(props) => <Queue {...props} />}</ModeratorGuard>;
}

function Queue({ openPrompt }: PromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [selectedKind, setSelectedKind] = useState<QueueKind>('claim');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = useQueueItems(selectedKind);
  const logAction = { label: t('admin.log.open'), onPress: () => navigation.navigate('ModerationLog') };

  function selectItem(kind: QueueKind, id: string | null): void {
    setSelectedKind(kind);
    setSelectedId(id);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const header = (
    <>
      <StackHeader title={t('admin.title')}>
        <IconButton {...logAction} icon={ScrollText} />
      </StackHeader>
      <KindChips selectedKind={selectedKind} onSelect={(kind) => selectItem(kind, null)} />
    </>
  );
  const emptyState = (
    <EmptyState
      artwork="plate"
      icon={CheckCheck}
      title={t('admin.queue.emptyTitle')}
      message={t('admin.queue.emptyMessage')}
    >
      <Button {...logAction} variant="secondary" />
    </EmptyState>
  );
  return (
    <Screen header={header} scrollRef={scrollRef} onRefresh={() => refreshModeratedData(queryClient)}>
      <QueryStates query={query} skeleton={<QueueSkeleton />} emptyState={emptyState}>
        {(items) => (
          <QueueItems
            items={items}
            selectedId={selectedId}
            onSelect={(id) => selectItem(selectedKind, id)}
            openPrompt={openPrompt}
          />
        )}
      </QueryStates>
      <NextPageFooter query={query} />
    </Screen>
  );
}

function QueueSkeleton(): ReactNode {
  return (
    <>
      <Card gap="md">
        <Skeleton height={200} radius="photo" />
        <Skeleton width="50%" height={20} />
        <Skeleton width="70%" height={12} />
        <Skeleton height={64} radius="field" />
      </Card>
      <ListCardSkeleton rowCount={2} hasIcons />
    </>
  );
}
