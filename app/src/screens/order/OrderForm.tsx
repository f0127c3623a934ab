import { MEATS, SALAD_INGREDIENTS, SAUCES, TOPPINGS } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedShop } from '../../catalog/cachedShops';
import { CheckboxChips, RadioChips } from '../../components/controls/ChipGroups';
import { DishTiles } from '../../components/forms/DishTiles';
import { Field } from '../../components/forms/Field';
import { updateOrder, useOrderStore } from './orderStore';

export function OrderForm({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const { order } = useOrderStore();
  const shopSauces = useCachedShop(shopId)
    ?.sauces.map((sauce) => t(`common.sauces.${sauce}`))
    .join(' · ');

  return (
    <>
      <DishTiles
        label={t('facts.price.dish')}
        value={order.category}
        onChange={(category) => updateOrder({ category })}
      />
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
