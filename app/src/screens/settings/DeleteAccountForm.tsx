import { createConfirmationSchema } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { Column } from '../../components/layout/Column';
import { Divider } from '../../components/layout/Divider';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import type { AccountDeletion } from './useAccountDeletion';

export function DeleteAccountForm({ deletion }: { deletion: AccountDeletion }): ReactNode {
  const { t } = useTranslation();
  const word = t('settings.deletion.word');
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(createConfirmationSchema(word)),
    defaultValues: { confirmation: '' },
  });

  return (
    <Column gap="md">
      <Divider />
      <ErrorBanner error={deletion.error} />
      <FormTextField
        control={control}
        name="confirmation"
        label={t('settings.deletion.label', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        variant="danger"
        label={t('settings.deletion.submit')}
        isLoading={deletion.isDeleting}
        onPress={handleSubmit(deletion.deleteAccount)}
      />
    </Column>
  );
}
