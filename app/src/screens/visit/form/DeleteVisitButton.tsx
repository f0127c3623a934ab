import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { showErrorToast, showToast } from '../../../components/overlays/toastStore';

export interface VisitDeletion {
  confirmDeletion: () => Promise<boolean>;
  deleteVisit: () => Promise<void>;
}

export function DeleteVisitButton({
  confirmDeletion,
  deleteVisit,
  onDeleted,
}: VisitDeletion & { onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const deletion = useMutation({
    mutationFn: deleteVisit,
    onSuccess: () => showToast(t('visit.edit.deleted')),
    onError: showErrorToast,
  });

  async function handlePress(): Promise<void> {
    if (await confirmDeletion()) deletion.mutate(undefined, { onSuccess: () => onDeleted() });
  }

  return (
    <Button
      variant="secondary"
      isCompact
      icon={Trash}
      label={t('visit.edit.delete')}
      isLoading={deletion.isPending}
      onPress={handlePress}
    />
  );
}
