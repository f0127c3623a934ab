import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services/appServices';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { MAX_FONT_SCALES } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Field, useFieldStyles, type FieldProps } from './Field';

interface DateTimeFieldProps extends FieldProps, Omit<DateTimePickerProps, 'title' | 'onConfirm' | 'onCancel'> {
  formattedValue: string;
  onChange: (value: Date) => void;
}

export function DateTimeField({
  label,
  isLabelHidden,
  hint,
  error,
  formattedValue,
  onChange,
  ...pickerProps
}: DateTimeFieldProps): ReactNode {
  const styles = useFieldStyles();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(value: Date): void {
    setIsPickerOpen(false);
    onChange(value);
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${formattedValue}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <Icon icon={pickerProps.mode === 'date' ? Calendar : Clock} size={18} color="textSecondary" />
        <AppText
          variant={pickerProps.mode === 'time' ? 'figure' : 'body'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.narrowCell}
        >
          {formattedValue}
        </AppText>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
