import { getBerlinDate, getBerlinInstant } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../catalog/useNow';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { useFormatters } from '../../i18n/formatters';

/** Both dates are inclusive, as `YYYY-MM-DD`. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

interface DateRangeFieldsProps extends DateRange {
  error?: string;
  onChange: (range: DateRange) => void;
}

/** The range starts today at the earliest. A first day after the last day moves the last day along. */
export function DateRangeFields({ firstDate, lastDate, error, onChange }: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = getBerlinDate(useNow());

  function changeFirstDate(date: string): void {
    onChange({ firstDate: date, lastDate: date > lastDate ? date : lastDate });
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('owner.firstDay')}
        value={getBerlinInstant(firstDate, '12:00')}
        minimumDate={getBerlinInstant(today, '00:00')}
        formattedValue={formatDate(firstDate, 'date')}
        onChange={(instant) => changeFirstDate(getBerlinDate(instant))}
      />
      <DateTimeField
        mode="date"
        label={t('owner.lastDay')}
        value={getBerlinInstant(lastDate, '12:00')}
        minimumDate={getBerlinInstant(firstDate, '00:00')}
        formattedValue={formatDate(lastDate, 'date')}
        error={error}
        onChange={(instant) => onChange({ firstDate, lastDate: getBerlinDate(instant) })}
      />
    </>
  );
}
