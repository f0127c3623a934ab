import { createStandardMenuItem, MEATS, STANDARD_CATEGORIES, type StandardCategory } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMenuItems } from '../../../api/shops';
import { Chip } from '../../../components/controls/Chip';
import { RadioChips } from '../../../components/controls/ChipGroups';
import { AppText } from '../../../components/display/AppText';
import { DishTiles } from '../../../components/forms/DishTiles';
import { Field } from '../../../components/forms/Field';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../i18n/formatters';
import { SPACING } from '../../../theme';
import { useVisitShop } from './useVisitShop';
import type { MenuChoice, VisitFormValues } from './visitFormSchema';

/** A standard dish with its meat, or one of the shop's named items. */
export function DishField({ control, shopId }: { control: Control<VisitFormValues>; shopId: string }): ReactNode {
  const { t } = useTranslation();
  const shopMeats = useVisitShop(shopId)?.meats ?? [];
  const { field, fieldState } = useController({ control, name: 'menuItem' });
  const choice: MenuChoice | undefined = field.value;
  // A tile is selected before its meat, so it is not yet a menu item.
  const [selectedCategory, setSelectedCategory] = useState(
    STANDARD_CATEGORIES.find((category) => choice?.name === null && choice.category === category),
  );

  function selectCategory(category: StandardCategory): void {
    setSelectedCategory(category);
    const meat = choice?.meat ?? (shopMeats.length === 1 ? shopMeats[0] : undefined);
    if (meat) field.onChange(createStandardMenuItem(shopId, category, meat));
  }

  function selectNamedItem(item: MenuChoice): void {
    setSelectedCategory(undefined);
    field.onChange(item);
  }

  return (
    <>
      <Field label={t('visit.form.dish')}>
        <DishTiles label={t('visit.form.dish')} value={selectedCategory} onChange={selectCategory} />
        {selectedCategory && (
          <RadioChips
            options={MEATS}
            value={choice?.meat}
            getLabel={(meat) => t(`common.meats.${meat}`)}
            onChange={(meat) => field.onChange(createStandardMenuItem(shopId, selectedCategory, meat))}
          />
        )}
        {fieldState.error && (
          <AppText role="alert" aria-live="polite" variant="caption" color="danger">
            {t(selectedCategory ? 'visit.form.meatRequired' : 'visit.form.dishRequired')}
          </AppText>
        )}
      </Field>
      <NamedItemChips shopId={shopId} choice={choice} onSelect={selectNamedItem} />
    </>
  );
}

interface NamedItemChipsProps {
  shopId: string;
  choice: MenuChoice | undefined;
  onSelect: (item: MenuChoice) => void;
}

function NamedItemChips({ shopId, choice, onSelect }: NamedItemChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDish } = useFormatters();
  const menuItems = useMenuItems(shopId).data?.filter((item) => item.name !== null) ?? [];
  // An edited visit keeps its item while offline, and after the item has left the menu.
  const items = choice?.name && !menuItems.some(({ id }) => id === choice.id) ? [choice, ...menuItems] : menuItems;
  if (items.length === 0) return null;

  return (
    <Field label={t('visit.form.menu')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.menu}
      >
        <Row role="radiogroup" aria-label={t('visit.form.menu')} gap="sm" style={styles.menuContent}>
          {items.map((item) => (
            <Chip
              key={item.id}
              role="radio"
              label={formatDish(item)}
              isSelected={item.id === choice?.id}
              onPress={() => onSelect(item)}
            />
          ))}
        </Row>
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -SPACING.screen, marginVertical: -SPACING.xs },
  menuContent: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
});
