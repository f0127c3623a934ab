import { getBerlinInstant, isOvernight, type OpeningInterval } from '@drehpunkt/domain';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { DateTimeField } from '../forms/DateTimeField';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

/** The time picker needs a date; this one has no clock change. */
const PICKER_DATE = '2024-01-01';

interface HoursIntervalRowProps {
  interval: OpeningInterval;
  onChange: (interval: OpeningInterval) => void;
  onRemove: () => void;
}

function getPickerInstant(time: string): Date {
  return getBerlinInstant(PICKER_DATE, time === '24:00' ? '00:00' : time);
}

export function HoursIntervalRow({ interval, onChange, onRemove }: HoursIntervalRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatters();
  const day = formatWeekday(interval.weekday, 'weekday');
  const isAllDay = interval.opens === interval.closes;

  return (
    <Column gap="xs">
      <Row gap="sm">
        {(['opens', 'closes'] as const).map((bound) => (
          <Column key={bound} isFlexible>
            <DateTimeField
              mode="time"
              label={t(`owner.hours.${bound}`, { day })}
              isLabelHidden
              value={getPickerInstant(interval[bound])}
              formattedValue={interval[bound]}
              onChange={(instant) => onChange({ ...interval, [bound]: formatTime(instant) })}
            />
          </Column>
        ))}
        <IconButton
          icon={X}
          variant="plain"
          color="textMuted"
          label={t('owner.hours.remove', { day, time: interval.opens })}
          onPress={onRemove}
        />
      </Row>
      {isOvernight(interval) && (isAllDay || interval.closes !== '00:00') && (
        <AppText variant="caption" color="textMuted">
          {isAllDay ? t('common.hours.allDay') : t('owner.hours.overnight')}
        </AppText>
      )}
    </Column>
  );
}
