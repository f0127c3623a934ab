import { getErrorCode, isReasonRequired, LIMITS, optionalTextSchema, textSchema } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { refreshModeratedData } from '../../api/moderation';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { FormSheet } from '../../components/forms/FormSheet';
import { FormTextField } from '../../components/forms/FormTextField';
import type { SheetVisibility } from '../../components/forms/useFormSheet';
import { Column } from '../../components/layout/Column';
import { showToast } from '../../components/overlays/toastStore';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useServices } from '../../services/appServices';
import type { Prompt } from './prompts';

export function ReasonSheet({ prompt, ...visibility }: SheetVisibility & { prompt: Prompt }): ReactNode {
  const { t } = useTranslation();
  const { backend, system } = useServices();
  const queryClient = useQueryClient();
  const { action, subject, message, defaultReason = '' } = prompt;
  const isRequired = isReasonRequired(action);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(object({ reason: isRequired ? textSchema : optionalTextSchema })),
    defaultValues: { reason: defaultReason },
  });

  async function completePrompt(toastMessage: string): Promise<void> {
    await refreshModeratedData(queryClient);
    visibility.onClose();
    showToast(toastMessage);
  }

  const mutation = useMutation({
    mutationFn: (reason: string) => prompt.sendRequest(backend, reason),
    async onSuccess() {
      system.triggerHaptic('success');
      await completePrompt(t(`admin.results.${action}`));
    },
    async onError(error) {
      system.triggerHaptic('error');
      if (getErrorCode(error) === 'already-decided') await completePrompt(t('errors.already-decided'));
    },
  });

  const footer = (
    <>
      {visibility.isOpen && <ErrorBanner error={mutation.error} />}
      <Button
        label={t(`admin.actions.${action}`)}
        variant={isRequired ? 'danger' : 'primary'}
        isLoading={mutation.isPending}
        onPress={handleSubmit(({ reason }) => mutation.mutate(reason))}
      />
    </>
  );
  return (
    <FormSheet {...visibility} title={t(`admin.actions.${action}`)} hasChanges={formState.isDirty} footer={footer}>
      <Column gap="xs">
        <AppText variant="bodyStrong">{subject}</AppText>
        <AppText color="textSecondary">{message}</AppText>
      </Column>
      <FormTextField
        control={control}
        name="reason"
        label={t(isRequired ? 'admin.reason' : 'admin.note')}
        lengthLimit={LIMITS.textLength}
        multiline
      />
    </FormSheet>
  );
}
