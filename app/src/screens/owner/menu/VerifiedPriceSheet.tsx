import { LIMITS, parsePriceCents, priceTextSchema, type MenuItem } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormPriceField } from '../../../components/forms/FormPriceField';
import { FormSheet } from '../../../components/forms/FormSheet';
import type { SheetVisibility } from '../../../components/forms/useFormSheet';
import { useFormatters } from '../../../i18n/formatters';
import { confirmDeletion } from '../confirmDeletion';
import { SubmitControls } from '../SubmitControls';
import { useOwnerMutation } from '../useOwnerMutation';

const formSchema = object({ price: priceTextSchema.required('required') });

export function VerifiedPriceSheet({ menuItem, ...visibility }: SheetVisibility & { menuItem: MenuItem }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDish } = useFormatters();
  const { shopId, id: menuItemId } = menuItem;
  const update = useOwnerMutation('setVerifiedPrice', shopId, t('owner.menu.priceSaved'));
  const removal = useOwnerMutation('removeMenuItem', shopId, t('owner.menu.removed'));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { price: menuItem.price ? formatAmount(menuItem.price.priceCents) : '' },
  });

  const submitForm = handleSubmit(async ({ price }) => {
    const priceCents = parsePriceCents(price);
    if (priceCents !== null) await update.sendRequest({ shopId, menuItemId, priceCents }, visibility.onClose);
  });

  async function removeItem(): Promise<void> {
    const isConfirmed = await confirmDeletion(t('owner.menu.removeTitle', { dish: formatDish(menuItem) }));
    if (isConfirmed) await removal.sendRequest({ shopId, menuItemId }, visibility.onClose);
  }

  const footer = (
    <>
      <SubmitControls mutation={update} label={t('owner.menu.savePrice')} onPress={submitForm} />
      <SubmitControls mutation={removal} variant="plain" label={t('owner.menu.remove')} onPress={removeItem} />
    </>
  );
  return (
    <FormSheet {...visibility} title={formatDish(menuItem)} hasChanges={formState.isDirty} footer={footer}>
      <FormPriceField
        control={control}
        name="price"
        label={t('owner.menu.price')}
        hint={t('owner.menu.hint', LIMITS)}
      />
    </FormSheet>
  );
}
