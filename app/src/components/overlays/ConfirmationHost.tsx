import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { answerConfirmation, useConfirmationStore } from './confirmationStore';
import { Sheet } from './Sheet';

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const { confirmation, resolveAnswer } = useConfirmationStore();
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => answerConfirmation(true)}
      />
      <Button
        label={cancelLabel ?? t('common.actions.cancel')}
        variant="secondary"
        onPress={() => answerConfirmation(false)}
      />
    </>
  );
  return (
    <Sheet isOpen={resolveAnswer !== null} onClose={() => answerConfirmation(false)} title={title} footer={buttons}>
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
