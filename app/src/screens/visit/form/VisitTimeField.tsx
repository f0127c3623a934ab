import { EARLIEST_VISIT_MS, getBerlinDate } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../catalog/useNow';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { useFormatters } from '../../../i18n/formatters';
import type { VisitFormValues } from './visitFormSchema';

export function VisitTimeField({ control }: { control: Control<VisitFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();
  const { field, fieldState } = useController({ control, name: 'visitedAtMs' });
  const value = field.value === null ? now : new Date(field.value);

  function formatValue(): string {
    if (field.value === null) return t('visit.form.now');
    if (getBerlinDate(value) === getBerlinDate(now)) return formatTime(value);
    return `${formatDate(value, 'day')} ${formatTime(value)}`;
  }

  return (
    <DateTimeField
      label={t('visit.form.time')}
      mode="datetime"
      value={value}
      formattedValue={formatValue()}
      minimumDate={new Date(EARLIEST_VISIT_MS)}
      maximumDate={now}
      error={fieldState.error?.message}
      onChange={(date) => field.onChange(date.getTime())}
    />
  );
}
