import { LIMITS, saveReplySchema, type Review } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stars } from '../../components/display/Stars';
import { UserText } from '../../components/display/UserText';
import { FormSheet } from '../../components/forms/FormSheet';
import { FormTextField } from '../../components/forms/FormTextField';
import type { SheetVisibility } from '../../components/forms/useFormSheet';
import { Card } from '../../components/layout/Card';
import { confirmDeletion } from './confirmDeletion';
import { SubmitControls } from './SubmitControls';
import { useOwnerMutation } from './useOwnerMutation';

interface ReplySheetProps extends SheetVisibility {
  shopId: string;
  review: Review;
}

export function ReplySheet({ shopId, review, ...visibility }: ReplySheetProps): ReactNode {
  const { t } = useTranslation();
  const visitId = review.id;
  const update = useOwnerMutation('saveReply', shopId, t('owner.reviews.saved'));
  const deletion = useOwnerMutation('deleteReply', shopId, t('owner.reviews.deleted'));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(saveReplySchema),
    defaultValues: { shopId, visitId, text: review.replyText ?? '' },
  });
  const submitForm = handleSubmit((request) => update.sendRequest(request, visibility.onClose));

  async function deleteReply(): Promise<void> {
    const isConfirmed = await confirmDeletion(t('owner.reviews.deleteTitle'));
    if (isConfirmed) await deletion.sendRequest({ shopId, visitId }, visibility.onClose);
  }

  const footer = (
    <>
      <SubmitControls mutation={update} label={t('owner.publish')} onPress={submitForm} />
      {review.replyText !== null && (
        <SubmitControls mutation={deletion} variant="plain" label={t('owner.reviews.delete')} onPress={deleteReply} />
      )}
    </>
  );
  return (
    <FormSheet
      {...visibility}
      title={t('owner.reviews.replyTo', { name: review.displayName })}
      hasChanges={formState.isDirty}
      footer={footer}
    >
      <Card gap="sm">
        <Stars stars={review.stars} />
        {review.comment ? <UserText numberOfLines={4}>{review.comment}</UserText> : null}
      </Card>
      <FormTextField
        control={control}
        name="text"
        label={t('owner.reviews.text')}
        hint={t('owner.reviews.textHint')}
        lengthLimit={LIMITS.textLength}
        multiline
      />
    </FormSheet>
  );
}
