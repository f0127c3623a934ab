import { getBerlinTime, WEEKDAYS, type OpeningHours } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../catalog/useNow';
import { useFormatters } from '../../i18n/formatters';
import { AppText } from '../display/AppText';
import { Tag } from '../display/Tag';
import { Column } from '../layout/Column';
import { Divider } from '../layout/Divider';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { formatDayHours } from './formatDayHours';

/** The regular week with today emphasized, and the upcoming closure days. The caller supplies the surface. */
export function WeekHours({ hours }: { hours: OpeningHours }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getBerlinTime(useNow());
  const closureDays = hours.closureDays.filter((date) => date >= today.date).sort();

  return (
    <Column gap="md">
      {WEEKDAYS.map((weekday) => (
        <WeekdayRow key={weekday} hours={hours} weekday={weekday} isToday={weekday === today.weekday} />
      ))}
      {closureDays.length > 0 && (
        <>
          <Divider />
          <Section title={t('shop.hours.closureDays')} variant="overline">
            <Row gap="sm" isWrapping>
              {closureDays.map((date) => (
                <Tag key={date} label={formatDate(date, 'day')} />
              ))}
            </Row>
          </Section>
        </>
      )}
    </Column>
  );
}

function WeekdayRow({
  hours,
  weekday,
  isToday,
}: {
  hours: OpeningHours;
  weekday: number;
  isToday: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const intervals = formatDayHours(hours, weekday);
  const color = isToday ? 'accentText' : 'textSecondary';

  return (
    <Row accessible gap="md" align="flex-start" justify="space-between">
      <AppText variant={isToday ? 'captionStrong' : 'caption'} color={color}>
        {formatWeekday(weekday, 'weekday')}
      </AppText>
      <Column align="flex-end">
        {intervals.map((interval) => (
          <AppText key={interval} variant="figureSmall" color={color}>
            {interval}
          </AppText>
        ))}
        {intervals.length === 0 && (
          <AppText variant="caption" color={color}>
            {t('common.hours.closed')}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
