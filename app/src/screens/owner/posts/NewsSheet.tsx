import { createNewsPostSchema, LIMITS } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestId } from '../../../api/useRequestId';
import { FormSheet } from '../../../components/forms/FormSheet';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { SheetVisibility } from '../../../components/forms/useFormSheet';
import { SubmitControls } from '../SubmitControls';
import { useOwnerMutation } from '../useOwnerMutation';

const formSchema = createNewsPostSchema.omit(['postId']);

export function NewsSheet({ shopId, ...visibility }: SheetVisibility & { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const getRequestId = useRequestId();
  const mutation = useOwnerMutation('createNewsPost', shopId, t('owner.news.published'));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { shopId, body: '' },
  });
  const submitForm = handleSubmit((values) =>
    mutation.sendRequest({ ...values, postId: getRequestId(values) }, visibility.onClose),
  );

  return (
    <FormSheet
      {...visibility}
      title={t('owner.news.create')}
      hasChanges={formState.isDirty}
      footer={<SubmitControls mutation={mutation} label={t('owner.publish')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="body"
        label={t('owner.news.body')}
        lengthLimit={LIMITS.textLength}
        multiline
      />
    </FormSheet>
  );
}
