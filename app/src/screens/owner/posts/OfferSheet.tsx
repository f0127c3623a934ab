import { addDays, createOfferSchema, getBerlinDate, LIMITS } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestId } from '../../../api/useRequestId';
import { useNow } from '../../../catalog/useNow';
import { FormSheet } from '../../../components/forms/FormSheet';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { SheetVisibility } from '../../../components/forms/useFormSheet';
import { DateRangeFields, type DateRange } from '../DateRangeFields';
import { SubmitControls } from '../SubmitControls';
import { useOwnerMutation } from '../useOwnerMutation';

const DEFAULT_DURATION_DAYS = 7;

const formSchema = createOfferSchema.omit(['postId']);

export function OfferSheet({ shopId, ...visibility }: SheetVisibility & { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const today = getBerlinDate(useNow());
  const getRequestId = useRequestId();
  const mutation = useOwnerMutation('createOffer', shopId, t('owner.offers.published'));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: {
      shopId,
      title: '',
      body: '',
      validFrom: today,
      validTo: addDays(today, DEFAULT_DURATION_DAYS - 1),
    },
  });
  const validFrom = useController({ control, name: 'validFrom' }).field;
  const validTo = useController({ control, name: 'validTo' }).field;
  const submitForm = handleSubmit((values) =>
    mutation.sendRequest({ ...values, postId: getRequestId(values) }, visibility.onClose),
  );

  function changeValidity({ firstDate, lastDate }: DateRange): void {
    validFrom.onChange(firstDate);
    validTo.onChange(lastDate);
  }

  return (
    <FormSheet
      {...visibility}
      title={t('owner.offers.create')}
      hasChanges={formState.isDirty}
      footer={<SubmitControls mutation={mutation} label={t('owner.publish')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('owner.offers.titleField')}
        placeholder={t('owner.offers.titleExample')}
        hint={t('owner.offers.titleHint')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('owner.offers.body')}
        lengthLimit={LIMITS.textLength}
        multiline
      />
      <DateRangeFields
        firstDate={validFrom.value}
        lastDate={validTo.value}
        error={formState.errors.validTo?.message}
        onChange={changeValidity}
      />
    </FormSheet>
  );
}
