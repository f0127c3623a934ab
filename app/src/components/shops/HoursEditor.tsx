import { findWeekdayError, LIMITS, WEEKDAYS, type OpeningInterval } from '@drehpunkt/domain';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Field } from '../forms/Field';
import { Column } from '../layout/Column';
import { Divider } from '../layout/Divider';
import { Row } from '../layout/Row';
import { CopyHoursButton } from './CopyHoursButton';
import { HoursIntervalRow } from './HoursIntervalRow';

interface HoursEditorProps {
  value: OpeningInterval[];
  onChange: (intervals: OpeningInterval[]) => void;
}

function suggestInterval(weekday: number, existingCount: number): OpeningInterval {
  return { weekday, opens: existingCount === 0 ? '11:00' : '17:00', closes: '22:00' };
}

/** Edits the weekly intervals, and shows each error of `openingIntervalsSchema` at its weekday. */
export function HoursEditor(props: HoursEditorProps): ReactNode {
  return (
    <Column gap="xs">
      {WEEKDAYS.map((weekday) => (
        <Fragment key={weekday}>
          {weekday > 0 && <Divider />}
          <WeekdayEditor {...props} weekday={weekday} />
        </Fragment>
      ))}
    </Column>
  );
}

function WeekdayEditor({ value, onChange, weekday }: HoursEditorProps & { weekday: number }): ReactNode {
  const { t } = useTranslation();
  const day = useFormatters().formatWeekday(weekday, 'weekday');
  const dayIntervals = value.filter((interval) => interval.weekday === weekday);

  function copyIntervals(targetWeekdays: number[]): void {
    const copies = targetWeekdays.flatMap((target) =>
      dayIntervals.map((interval) => ({ ...interval, weekday: target })),
    );
    onChange([...value.filter((interval) => !targetWeekdays.includes(interval.weekday)), ...copies]);
  }

  return (
    <Column style={dayIntervals.length > 0 && styles.openDay}>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong">{day}</AppText>
        </Column>
        {dayIntervals.length > 0 && <CopyHoursButton weekday={weekday} onCopy={copyIntervals} />}
        {dayIntervals.length === 0 && value.length > 0 && (
          <AppText variant="caption" color="textMuted">
            {t('common.hours.closed')}
          </AppText>
        )}
        {dayIntervals.length < LIMITS.intervalsPerDay && (
          <IconButton
            icon={Plus}
            variant="plain"
            color="accentText"
            label={t('owner.hours.add', { day })}
            onPress={() => onChange([...value, suggestInterval(weekday, dayIntervals.length)])}
          />
        )}
      </Row>
      <Field label={day} isLabelHidden error={findWeekdayError(value, weekday)}>
        {dayIntervals.map((interval, index) => (
          <HoursIntervalRow
            key={index}
            interval={interval}
            onChange={(changed) => onChange(value.map((other) => (other === interval ? changed : other)))}
            onRemove={() => onChange(value.filter((other) => other !== interval))}
          />
        ))}
      </Field>
    </Column>
  );
}

const styles = StyleSheet.create({
  openDay: { paddingBottom: SPACING.md },
});
