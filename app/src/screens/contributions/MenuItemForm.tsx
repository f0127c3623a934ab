import {
  getErrorCode,
  isPriceOutlier,
  isSameDishName,
  parsePriceCents,
  priceTextSchema,
  submitMenuItemSchema,
  type ErrorCode,
  type ShopListing,
  type SubmitMenuItemRequest,
} from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCallableMutation } from '../../api/useCallableMutation';
import { useRequestId } from '../../api/useRequestId';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { confirmUnusualPrice } from '../../components/forms/confirmUnusualPrice';
import { FormDishChips } from '../../components/forms/FormDishChips';
import { FormPriceField } from '../../components/forms/FormPriceField';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { useScrollToLastField } from '../../components/forms/useScrollToLastField';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useFormatters } from '../../i18n/formatters';
import { ReportedShopCard } from './ReportedShopCard';

const formSchema = submitMenuItemSchema
  .pick(['name', 'category', 'meat'])
  .shape({ price: priceTextSchema.required('required') });

const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, 'name' | 'price'>> = {
  'menu-item-exists': 'name',
  'menu-item-pending': 'name',
  'price-outlier': 'price',
};

interface MenuItemFormProps {
  header: ReactNode;
  listing: ShopListing;
  onSubmitted: (item: SubmitMenuItemRequest) => void;
}

export function MenuItemForm({ header, listing: { shop, menuItems }, onSubmitted }: MenuItemFormProps): ReactNode {
  const { t } = useTranslation();
  const listedNames = menuItems.map(useFormatters().formatDish);
  const getRequestId = useRequestId();
  const mutation = useCallableMutation('submitMenuItem');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: '', category: undefined, meat: undefined, price: '' },
  });
  const { errors, isDirty, submitCount } = formState;
  const isOnlyPriceRefused = errors.price !== undefined && Object.keys(errors).length === 1;
  const scrollRef = useScrollToLastField(isOnlyPriceRefused, submitCount);
  useDiscardConfirmation(isDirty);

  function showFieldError(code: ErrorCode): void {
    const fieldName = FIELD_BY_ERROR_CODE[code];
    if (fieldName) setError(fieldName, { message: code });
  }

  const submitForm = handleSubmit(async ({ price, ...dish }) => {
    const priceCents = parsePriceCents(price);
    const referenceCents = shop.price?.priceCents ?? null;
    if (listedNames.some((name) => isSameDishName(name, dish.name))) return showFieldError('menu-item-exists');
    if (priceCents === null || !(await confirmUnusualPrice(priceCents, referenceCents))) return;
    if (isPriceOutlier(priceCents, referenceCents)) return showFieldError('price-outlier');

    const content = { ...dish, shopId: shop.id, priceCents };
    const request = { ...content, id: getRequestId(content) };
    mutation.mutate(request, {
      onSuccess: () => onSubmitted(request),
      onError: (error) => showFieldError(getErrorCode(error)),
    });
  });

  const footer = (
    <>
      {!FIELD_BY_ERROR_CODE[getErrorCode(mutation.error)] && <ErrorBanner error={mutation.error} />}
      <Button label={t('contributions.menuItem.submit')} isLoading={mutation.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <ReportedShopCard shop={shop} />
      <FormTextField
        control={control}
        name="name"
        label={t('contributions.menuItem.name')}
        placeholder={t('contributions.menuItem.nameExample')}
      />
      <FormDishChips control={control} categoryName="category" meatName="meat" />
      <FormPriceField control={control} name="price" label={t('contributions.issues.price')} />
      {errors.price?.message === 'price-outlier' && (
        <AppText variant="caption" color="textSecondary">
          {t('visit.price.outlier')}
        </AppText>
      )}
      {listedNames.length > 0 && (
        <Section variant="overline" title={t('contributions.menuItem.listed')}>
          <AppText variant="caption" color="textSecondary">
            {listedNames.join(' · ')}
          </AppText>
        </Section>
      )}
    </Screen>
  );
}
