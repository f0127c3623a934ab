import { addDays, countDaysBetween, getBerlinDate, LIMITS } from '@drehpunkt/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../catalog/useNow';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/controls/Chip';
import { AppText } from '../../components/display/AppText';
import { type SheetVisibility, useFormSheet } from '../../components/forms/useFormSheet';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Sheet } from '../../components/overlays/Sheet';
import { useFormatters } from '../../i18n/formatters';
import { DateRangeFields, type DateRange } from './DateRangeFields';

interface ClosureDaysFieldProps {
  value: string[];
  onChange: (closureDays: string[]) => void;
}

export function ClosureDaysField({ value, onChange }: ClosureDaysFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sheet = useFormSheet();
  const today = getBerlinDate(useNow());
  const upcomingDates = value.filter((date) => date >= today);

  return (
    <Card gap="md">
      {upcomingDates.length === 0 ? (
        <AppText variant="caption" color="textSecondary">
          {t('owner.closures.hint')}
        </AppText>
      ) : (
        <Row gap="sm" isWrapping>
          {upcomingDates.map((date) => (
            <Chip
              key={date}
              label={formatDate(date, 'day')}
              accessibilityLabel={t('owner.closures.remove', { date: formatDate(date, 'date') })}
              trailingIcon={X}
              onPress={() => onChange(value.filter((other) => other !== date))}
            />
          ))}
        </Row>
      )}
      <Button
        label={t('owner.closures.add')}
        icon={CalendarOff}
        variant="secondary"
        isCompact
        onPress={sheet.openSheet}
      />
      <ClosureSheet key={sheet.openCount} {...sheet.visibility} value={value} onChange={onChange} />
    </Card>
  );
}

/** Stops one day past the limit, which suffices to refuse a longer range. */
function addDateRange(dates: string[], { firstDate, lastDate }: DateRange): string[] {
  const length = Math.min(countDaysBetween(firstDate, lastDate), LIMITS.closureDays) + 1;
  const rangeDates = Array.from({ length }, (_, index) => addDays(firstDate, index));
  return [...new Set([...dates, ...rangeDates])].sort();
}

function ClosureSheet({ value, onChange, ...visibility }: ClosureDaysFieldProps & SheetVisibility): ReactNode {
  const { t } = useTranslation();
  const today = getBerlinDate(useNow());
  const [range, setRange] = useState({ firstDate: today, lastDate: today });
  const closureDays = addDateRange(value, range);
  const isOverLimit = closureDays.length > LIMITS.closureDays;

  function confirmRange(): void {
    onChange(closureDays);
    visibility.onClose();
  }

  return (
    <Sheet
      {...visibility}
      title={t('owner.closures.add')}
      footer={<Button label={t('owner.closures.confirm')} isDisabled={isOverLimit} onPress={confirmRange} />}
    >
      <AppText color="textSecondary">{t('owner.closures.hint')}</AppText>
      <DateRangeFields {...range} error={isOverLimit ? 'too-many-closure-days' : undefined} onChange={setRange} />
    </Sheet>
  );
}
