import { QUEUE_KINDS, type QueueKind } from '@drehpunkt/domain';
import { useQueryClient } from '@tanstack/react-query';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { refreshModeratedData, useQueueCount, useQueueItems } from '../../api/moderation';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { NextPageFooter } from '../../components/states/NextPageFooter';
import { QueryStates } from '../../components/states/QueryStates';
import { Skeleton, SkeletonRows } from '../../components/states/Skeleton';
import { useFormatters } from '../../i18n/formatters';
import { useStackNavigation } from '../../routes';
import { ChipScrollView } from '../map/filters/ChipScrollView';
import { ModeratorGuard } from './ModeratorGuard';
import type { PromptProps } from './prompts';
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
      <ChipScrollView>
        {QUEUE_KINDS.map((kind) => (
          <KindChip key={kind} kind={kind} isSelected={kind === selectedKind} onPress={() => selectItem(kind, null)} />
        ))}
      </ChipScrollView>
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

function KindChip({
  kind,
  isSelected,
  onPress,
}: {
  kind: QueueKind;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { data: count, refetch } = useQueueCount(kind);
  const name = t(`admin.kinds.${kind}`);

  // Selecting a kind refetches its items, and the count must agree with them.
  function selectKind(): void {
    onPress();
    void refetch();
  }

  const label = count === undefined ? name : `${name} · ${formatCount(count)}`;
  return <Chip role="radio" label={label} isSelected={isSelected} onPress={selectKind} />;
}

function QueueSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={360} radius="card" />
      <SkeletonRows rowCount={2} />
    </>
  );
}
