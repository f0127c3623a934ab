import { addMenuItemSchema, parsePriceCents, priceTextSchema } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDishChips } from '../../../components/forms/FormDishChips';
import { FormPriceField } from '../../../components/forms/FormPriceField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { SheetVisibility } from '../../../components/forms/useFormSheet';
import { SubmitControls } from '../SubmitControls';
import { useOwnerMutation } from '../useOwnerMutation';

const formSchema = addMenuItemSchema.omit(['priceCents']).shape({ price: priceTextSchema.required('required') });

export function AddDishSheet({ shopId, ...visibility }: SheetVisibility & { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const mutation = useOwnerMutation('addMenuItem', shopId, t('owner.menu.added'));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { shopId, category: 'doner', meat: undefined, name: '', price: '' },
  });

  const submitForm = handleSubmit(async ({ price, ...dish }) => {
    const priceCents = parsePriceCents(price);
    if (priceCents !== null) await mutation.sendRequest({ ...dish, priceCents }, visibility.onClose);
  });

  return (
    <FormSheet
      {...visibility}
      title={t('owner.menu.add')}
      hasChanges={formState.isDirty}
      footer={<SubmitControls mutation={mutation} label={t('owner.menu.addConfirm')} onPress={submitForm} />}
    >
      <FormDishChips control={control} categoryName="category" meatName="meat" />
      <FormPriceField control={control} name="price" label={t('owner.menu.price')} />
      <FormTextField control={control} name="name" label={t('owner.menu.name')} hint={t('owner.menu.nameHint')} />
    </FormSheet>
  );
}
