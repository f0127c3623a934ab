import { WEEKDAYS } from '@drehpunkt/domain';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { Button } from '../controls/Button';
import { CheckboxChips } from '../controls/ChipGroups';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Sheet } from '../overlays/Sheet';

interface CopyHoursButtonProps {
  weekday: number;
  onCopy: (targetWeekdays: number[]) => void;
}

export function CopyHoursButton({ weekday, onCopy }: CopyHoursButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const otherWeekdays: number[] = WEEKDAYS.filter((other) => other !== weekday);
  const [targetWeekdays, setTargetWeekdays] = useState(otherWeekdays);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('owner.hours.copy', { day: formatWeekday(weekday, 'weekday') });

  function confirmCopy(): void {
    setIsOpen(false);
    onCopy(targetWeekdays);
  }

  return (
    <>
      <IconButton icon={Copy} variant="plain" color="textSecondary" label={label} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        footer={
          <Button label={t('owner.hours.copyConfirm')} isDisabled={targetWeekdays.length === 0} onPress={confirmCopy} />
        }
      >
        <AppText color="textSecondary">{t('owner.hours.copyHint')}</AppText>
        <CheckboxChips
          options={otherWeekdays}
          getLabel={(option) => formatWeekday(option, 'weekday')}
          values={targetWeekdays}
          onChange={setTargetWeekdays}
        />
      </Sheet>
    </>
  );
}
