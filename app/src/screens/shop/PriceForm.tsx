import {
  createStandardMenuItem,
  getReferencePriceCents,
  isPriceOutlier,
  MEATS,
  parsePriceCents,
  priceTextSchema,
  STANDARD_CATEGORIES,
  type MenuItem,
  type ShopSummary,
} from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string, type InferType } from 'yup';
import { Button } from '../../components/controls/Button';
import { RadioChips } from '../../components/controls/ChipGroups';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { confirmUnusualPrice } from '../../components/forms/confirmUnusualPrice';
import { Field } from '../../components/forms/Field';
import { FormPriceField } from '../../components/forms/FormPriceField';
import { Column } from '../../components/layout/Column';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { usePriceReport } from './usePriceReport';

const formSchema = object({
  category: string().required('required').oneOf(STANDARD_CATEGORIES),
  meat: string().required('required').oneOf(MEATS),
  price: priceTextSchema.required('required'),
});
type FormValues = InferType<typeof formSchema>;

interface PriceFormProps {
  shop: ShopSummary;
  /** Without it, the user chooses a standard dish. */
  menuItem?: MenuItem;
  onSaved: () => void;
  onReportWrongPrice: () => void;
}

export function PriceForm({ shop, menuItem, onSaved, onReportWrongPrice }: PriceFormProps): ReactNode {
  const { t } = useTranslation();
  const { isPending, reportPrice } = usePriceReport(shop.id);
  const [serverError, setServerError] = useState<unknown>(null);
  // No meat is preselected, because the reported dish adds its meat to the shop's meats.
  const { control, handleSubmit, setError, formState } = useForm<FormValues>({
    resolver: yupResolver(formSchema),
    defaultValues: { category: 'doner', meat: menuItem?.meat, price: '' },
  });

  const submitForm = handleSubmit(async ({ category, meat, price }) => {
    const item = menuItem ?? createStandardMenuItem(shop.id, category, meat);
    const priceCents = parsePriceCents(price);
    const referenceCents = getReferencePriceCents(item.price?.priceCents, shop.priceCents);
    if (priceCents === null || !(await confirmUnusualPrice(priceCents, referenceCents))) return;

    setServerError(null);
    if (isPriceOutlier(priceCents, referenceCents)) setError('price', { message: 'price-outlier' });
    else await reportPrice({ menuItemId: item.id, priceCents }).then(onSaved, setServerError);
  });

  return (
    <>
      {!menuItem && <DishFields control={control} />}
      <FormPriceField control={control} name="price" label={t('facts.price.label')} />
      {formState.errors.price?.message === 'price-outlier' && (
        <Column>
          <AppText variant="caption" color="textSecondary">
            {t('visit.price.outlier')}
          </AppText>
          <TextButton label={t('facts.price.reportWrong')} onPress={onReportWrongPrice} />
        </Column>
      )}
      <ErrorBanner error={serverError} />
      <Button label={t('facts.price.submit')} isLoading={isPending} onPress={submitForm} />
    </>
  );
}

function DishFields({ control }: { control: Control<FormValues> }): ReactNode {
  const { t } = useTranslation();
  const category = useController({ control, name: 'category' });
  const meat = useController({ control, name: 'meat' });

  return (
    <>
      <Field label={t('facts.price.dish')}>
        <RadioChips
          options={STANDARD_CATEGORIES}
          getLabel={(option) => t(`common.categories.${option}`)}
          value={category.field.value}
          onChange={category.field.onChange}
        />
      </Field>
      <Field label={t('common.groups.meats')} error={meat.fieldState.error?.message}>
        <RadioChips
          options={MEATS}
          getLabel={(option) => t(`common.meats.${option}`)}
          value={meat.field.value}
          onChange={meat.field.onChange}
        />
      </Field>
    </>
  );
}
