import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentVisits } from '../../api/visitHistory';
import { Section } from '../../components/layout/Section';
import { useQueuedVisits } from '../../sync/useVisitQueue';
import { excludeQueuedVisits } from './historyItems';
import { QueuedVisitCard, StoredVisitCard } from './VisitCards';

export function QueuedVisits(): ReactNode {
  const { t } = useTranslation();
  const visits = useQueuedVisits();
  if (visits.length === 0) return null;

  return (
    <Section variant="overline" title={t('profile.history.queued')}>
      {visits.map((visit) => (
        <QueuedVisitCard key={visit.id} visit={visit} />
      ))}
    </Section>
  );
}

export function RecentVisits({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const visits = excludeQueuedVisits(useRecentVisits(userId).data ?? [], useQueuedVisits());
  if (visits.length === 0) return null;

  return (
    <Section title={t('profile.recentVisits')}>
      {visits.map((visit) => (
        <StoredVisitCard key={visit.id} visit={visit} />
      ))}
    </Section>
  );
}
