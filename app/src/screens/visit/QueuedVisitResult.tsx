import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueuedVisitStatus } from '../../components/visits/QueuedVisitStatus';
import { useStackNavigation } from '../../routes';
import { getSyncStatus, type QueuedVisit } from '../../sync/queuedVisit';
import { VisitSummaryCard } from './VisitSummaryCard';

export function QueuedVisitResult({ visit }: { visit: QueuedVisit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const outcome = getSyncStatus(visit.failure?.code) === 'refused' ? 'refused' : 'queued';

  return (
    <Screen footer={<Button label={t('common.actions.done')} onPress={navigation.goBack} />}>
      <EmptyState
        artwork={visit.dish.category}
        icon={outcome === 'refused' ? TriangleAlert : CloudUpload}
        title={t(`visit.saved.${outcome}.title`)}
        message={t(`visit.saved.${outcome}.message`)}
      >
        <VisitSummaryCard visit={visit}>
          <QueuedVisitStatus visit={visit} />
        </VisitSummaryCard>
      </EmptyState>
    </Screen>
  );
}
