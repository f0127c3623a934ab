import { DAY_MS, getOpenStatus, type OpeningHours } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../catalog/useNow';
import { useFormatters } from '../../i18n/formatters';
import { AppText } from '../display/AppText';

export function OpenStatusText({ hours }: { hours: OpeningHours }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();
  const status = getOpenStatus(hours, now);

  function formatTransition(instant: Date): string {
    const isWithinDay = instant.getTime() - now.getTime() < DAY_MS;
    return isWithinDay ? formatTime(instant) : `${formatDate(instant, 'shortWeekday')} ${formatTime(instant)}`;
  }

  switch (status.kind) {
    case 'unknown':
      return (
        <AppText variant="caption" color="textMuted">
          {t('common.hours.unknown')}
        </AppText>
      );
    case 'closingSoon':
      return (
        <AppText variant="captionStrong" color="accentText">
          {t('common.hours.closesIn', { count: status.remainingMinutes })}
        </AppText>
      );
    case 'open':
      return (
        <AppText variant="caption" color="textMuted">
          <AppText variant="captionStrong" color="success">
            {t('common.hours.open')}
          </AppText>
          {' · '}
          {status.closesAt
            ? t('common.hours.until', { time: formatTransition(status.closesAt) })
            : t('common.hours.allDay')}
        </AppText>
      );
    case 'closed':
      return (
        <AppText variant="caption" color="textMuted">
          {t('common.hours.closed')}
          {status.opensAt && ` · ${t('common.hours.opens', { time: formatTransition(status.opensAt) })}`}
        </AppText>
      );
  }
}
