import {
  MEATS,
  SALAD_INGREDIENTS,
  SAUCES,
  STANDARD_CATEGORIES,
  TOPPINGS,
  type StandardCategory,
} from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedShop } from '../../catalog/cachedShops';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { CheckboxChips, RadioChips } from '../../components/controls/ChipGroups';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Field } from '../../components/forms/Field';
import { Row } from '../../components/layout/Row';
import { createStylesHook, RADII, SPACING } from '../../theme';
import { updateOrder, useOrderStore } from './orderStore';

export function OrderForm({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const { order } = useOrderStore();
  const shopSauces = useCachedShop(shopId)
    ?.sauces.map((sauce) => t(`common.sauces.${sauce}`))
    .join(' · ');

  return (
    <>
      <Row role="radiogroup" gap="sm" align="stretch">
        {STANDARD_CATEGORIES.map((category) => (
          <DishOption key={category} category={category} isSelected={category === order.category} />
        ))}
      </Row>
      <Field label={t('common.groups.meats')}>
        <RadioChips
          options={MEATS}
          getLabel={(meat) => t(`common.meats.${meat}`)}
          value={order.meat}
          onChange={(meat) => updateOrder({ meat })}
        />
      </Field>
      <Field label={t('common.groups.sauces')} hint={shopSauces && t('order.shopSauces', { sauces: shopSauces })}>
        <CheckboxChips
          options={SAUCES}
          getLabel={(sauce) => t(`common.sauces.${sauce}`)}
          values={order.sauces}
          onChange={(sauces) => updateOrder({ sauces })}
        />
      </Field>
      <Field label={t('order.salad')}>
        <CheckboxChips
          options={SALAD_INGREDIENTS}
          getLabel={(ingredient) => t(`order.ingredients.${ingredient}`)}
          values={order.salad}
          onChange={(salad) => updateOrder({ salad })}
        />
      </Field>
      <Field label={t('order.toppings')}>
        <CheckboxChips
          options={TOPPINGS}
          getLabel={(topping) => t(`order.ingredients.${topping}`)}
          values={order.toppings}
          onChange={(toppings) => updateOrder({ toppings })}
        />
      </Field>
    </>
  );
}

function DishOption({ category, isSelected }: { category: StandardCategory; isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => updateOrder({ category })}
      style={[styles.dish, isSelected && styles.selectedDish]}
    >
      <Thumbnail category={category} size={52} />
      <AppText variant="captionStrong" color={isSelected ? 'textInverse' : 'textSecondary'} isCentered>
        {t(`common.categories.${category}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dish: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedDish: { borderColor: colors.surfaceInverse, backgroundColor: colors.surfaceInverse },
}));
