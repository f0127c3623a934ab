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
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string, type InferType } from 'yup';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { confirmUnusualPrice } from '../../components/forms/confirmUnusualPrice';
import { FormDishChips } from '../../components/forms/FormDishChips';
import { FormPriceField } from '../../components/forms/FormPriceField';
import { FormSheet } from '../../components/forms/FormSheet';
import type { SheetVisibility } from '../../components/forms/useFormSheet';
import { Column } from '../../components/layout/Column';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';
import { useFormatters } from '../../i18n/formatters';
import { usePriceReport } from './usePriceReport';

const formSchema = object({
  category: string().required('required').oneOf(STANDARD_CATEGORIES),
  meat: string().required('choice-required').oneOf(MEATS),
  price: priceTextSchema.required('required'),
});
type FormValues = InferType<typeof formSchema>;

interface PriceSheetProps extends SheetVisibility {
  shop: ShopSummary;
  /** Without it, the user chooses a standard dish. */
  menuItem?: MenuItem;
}

export function PriceSheet({ shop, menuItem, ...visibility }: PriceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDish } = useFormatters();
  const openIssueReport = useOpenIssueReport();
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
    else await reportPrice({ menuItemId: item.id, priceCents }).then(visibility.onClose, setServerError);
  });

  function reportWrongPrice(): void {
    visibility.onClose();
    if (menuItem?.price) openIssueReport({ kind: 'price', shopId: shop.id, menuItemId: menuItem.id });
    else openIssueReport({ kind: 'shop', shopId: shop.id }, 'price');
  }

  const title = menuItem ? formatDish(menuItem) : t('facts.price.add');
  const footer = (
    <>
      <ErrorBanner error={serverError} />
      <Button label={t('facts.price.submit')} isLoading={isPending} onPress={submitForm} />
    </>
  );
  return (
    <FormSheet {...visibility} title={title} hasChanges={Boolean(formState.dirtyFields.price)} footer={footer}>
      {!menuItem && (
        <FormDishChips control={control} categoryName="category" meatName="meat" categories={STANDARD_CATEGORIES} />
      )}
      <FormPriceField control={control} name="price" label={t('facts.price.label')} />
      {formState.errors.price?.message === 'price-outlier' && (
        <Column>
          <AppText variant="caption" color="textSecondary">
            {t('visit.price.outlier')}
          </AppText>
          <TextButton label={t('facts.price.reportWrong')} onPress={reportWrongPrice} />
        </Column>
      )}
    </FormSheet>
  );
}
