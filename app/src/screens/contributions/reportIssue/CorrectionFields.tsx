import type { MenuItem, Shop, ShopIssueReason, ShopListing } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNearbyShops } from '../../../api/nearbyShops';
import { Chip } from '../../../components/controls/Chip';
import { AppText } from '../../../components/display/AppText';
import { Field } from '../../../components/forms/Field';
import { FormPriceField } from '../../../components/forms/FormPriceField';
import { Row } from '../../../components/layout/Row';
import { FactsEditor } from '../../../components/shops/FactsEditor';
import { HoursEditor } from '../../../components/shops/HoursEditor';
import { QueryStates } from '../../../components/states/QueryStates';
import { SkeletonRows } from '../../../components/states/Skeleton';
import { useFormatters } from '../../../i18n/formatters';
import { joinDetails } from '../../../i18n/textFormat';
import { AddressFields } from '../AddressFields';
import { PositionPicker } from '../PositionPicker';
import { RadioList } from './RadioList';
import type { ShopIssueValues } from './shopIssueValues';

const DUPLICATE_SEARCH_RADIUS_METERS = 300;

export function CorrectionFields({ issue, listing }: { issue: ShopIssueReason; listing: ShopListing }): ReactNode {
  const intervals = useController<ShopIssueValues, 'intervals'>({ name: 'intervals' }).field;
  const facts = useController<ShopIssueValues, 'facts'>({ name: 'facts' }).field;
  const position = useController<ShopIssueValues, 'position'>({ name: 'position' }).field;

  switch (issue) {
    case 'hours':
      return <HoursEditor value={intervals.value} onChange={intervals.onChange} />;
    case 'address':
      return <AddressFields />;
    case 'facts':
      return <FactsEditor value={facts.value} onChange={facts.onChange} />;
    case 'price':
      return <PriceFields menuItems={listing.menuItems} />;
    case 'position':
      return (
        <PositionPicker
          initialPosition={position.value ?? listing.shop}
          onChange={position.onChange}
          style={styles.picker}
        />
      );
    case 'duplicate':
      return <OriginalShopField shop={listing.shop} />;
    case 'closed':
    case 'other':
      return null;
  }
}

function PriceFields({ menuItems }: { menuItems: MenuItem[] }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDish, formatPrice } = useFormatters();
  const { control, setValue } = useFormContext<ShopIssueValues>();
  const { field } = useController({ control, name: 'menuItem' });
  if (menuItems.length === 0) return <AppText color="textSecondary">{t('contributions.report.emptyMenu')}</AppText>;

  function selectMenuItem(menuItem: MenuItem): void {
    field.onChange(menuItem);
    setValue('price', menuItem.price ? formatAmount(menuItem.price.priceCents) : '');
  }

  const currentPrice = field.value?.price;
  return (
    <>
      <Field label={t('facts.price.dish')}>
        <Row role="radiogroup" gap="sm" isWrapping>
          {menuItems.map((menuItem) => (
            <Chip
              key={menuItem.id}
              role="radio"
              label={formatDish(menuItem)}
              isSelected={menuItem.id === field.value?.id}
              onPress={() => selectMenuItem(menuItem)}
            />
          ))}
        </Row>
      </Field>
      <FormPriceField
        control={control}
        name="price"
        label={t('contributions.report.price')}
        hint={currentPrice ? t('visit.price.reference', { price: formatPrice(currentPrice.priceCents) }) : undefined}
        selectTextOnFocus
      />
    </>
  );
}

function OriginalShopField({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { field } = useController<ShopIssueValues, 'originalShop'>({ name: 'originalShop' });
  const query = useNearbyShops(shop, DUPLICATE_SEARCH_RADIUS_METERS);
  const options = (query.data ?? [])
    .filter((nearby) => nearby.shop.id !== shop.id)
    .map(({ shop: { id, name, street }, distanceMeters }) => ({
      id,
      title: name,
      subtitle: joinDetails([formatDistance(distanceMeters), street]),
    }));

  return (
    <QueryStates
      query={query}
      layout="section"
      skeleton={<SkeletonRows rowCount={2} />}
      isEmpty={() => options.length === 0}
      emptyState={<AppText color="textSecondary">{t('contributions.report.noNearbyShops')}</AppText>}
    >
      {() => (
        <RadioList
          options={options}
          selectedId={field.value?.id}
          onSelect={({ id, title }) => field.onChange({ id, name: title })}
        />
      )}
    </QueryStates>
  );
}

const styles = StyleSheet.create({
  picker: { height: 280 },
});
