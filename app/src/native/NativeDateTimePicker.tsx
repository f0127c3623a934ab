import { LOCALES, TIME_ZONE } from '@drehpunkt/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../components/controls/Button';
import { Column } from '../components/layout/Column';
import { Sheet } from '../components/overlays/Sheet';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { useTheme } from '../theme';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

function IosDateTimePicker({ title, value, onConfirm, onCancel, ...pickerProps }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { language, colorScheme } = useTheme();
  const [draft, setDraft] = useState(value);

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.actions.done')} onPress={() => onConfirm(draft)} />}
    >
      <Column align="center">
        <DateTimePicker
          {...pickerProps}
          value={draft}
          display="spinner"
          locale={LOCALES[language]}
          themeVariant={colorScheme}
          timeZoneName={TIME_ZONE}
          onValueChange={(_event, date) => setDraft(date)}
        />
      </Column>
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
