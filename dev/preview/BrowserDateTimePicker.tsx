import { Button } from '@drehpunkt/app/src/components/controls/Button';
import { Sheet } from '@drehpunkt/app/src/components/overlays/Sheet';
import type { DateTimePickerProps } from '@drehpunkt/app/src/services/dateTimePicker';
import { getBerlinDate, getBerlinInstant, getBerlinTime } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_STYLE = { font: '17px IBMPlexMono_500Medium', padding: 14, borderRadius: 14, border: '1px solid gray' };

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(getBerlinTime(value).date);
  const [time, setTime] = useState(getBerlinTime(value).time);
  const doneButton = (
    <Button
      label={t('common.actions.done')}
      isDisabled={!date || !time}
      onPress={() => onConfirm(getBerlinInstant(date, time))}
    />
  );

  return (
    <Sheet isOpen title={title} onClose={onCancel} footer={doneButton}>
      {mode !== 'time' && (
        <input
          type="date"
          aria-label="Date"
          value={date}
          min={minimumDate && getBerlinDate(minimumDate)}
          max={maximumDate && getBerlinDate(maximumDate)}
          onChange={(event) => setDate(event.target.value)}
          style={INPUT_STYLE}
        />
      )}
      {mode !== 'date' && (
        <input
          type="time"
          aria-label="Time"
          value={time}
          onChange={(event) => setTime(event.target.value)}
          style={INPUT_STYLE}
        />
      )}
    </Sheet>
  );
}
