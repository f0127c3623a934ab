import { getBerlinMonth, type Visit } from '@drehpunkt/domain';
import type { QueuedVisit } from '../../sync/queuedVisit';

export type HistoryItem =
  | { type: 'queueHeading'; key: string }
  | { type: 'queuedVisit'; key: string; visit: QueuedVisit }
  | { type: 'monthHeading'; key: string; month: string }
  | { type: 'storedVisit'; key: string; visit: Visit };

/** After a lost response, a visit is both stored and queued until the retry succeeds. */
export function excludeQueuedVisits(storedVisits: Visit[], queuedVisits: QueuedVisit[]): Visit[] {
  return storedVisits.filter((visit) => !queuedVisits.some(({ id }) => id === visit.id));
}

/** Lists the queued visits, then `storedVisits`, which must be sorted by time, with a heading before each month. */
export function listHistoryItems(storedVisits: Visit[], queuedVisits: QueuedVisit[]): HistoryItem[] {
  const items: HistoryItem[] = queuedVisits.length > 0 ? [{ type: 'queueHeading', key: 'queue' }] : [];
  for (const visit of queuedVisits) items.push({ type: 'queuedVisit', key: visit.id, visit });

  let previousMonth: string | undefined;
  for (const visit of excludeQueuedVisits(storedVisits, queuedVisits)) {
    const month = getBerlinMonth(new Date(visit.visitedAtMs));
    if (month !== previousMonth) items.push({ type: 'monthHeading', key: month, month });
    items.push({ type: 'storedVisit', key: visit.id, visit });
    previousMonth = month;
  }
  return items;
}
