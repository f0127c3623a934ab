import { CATEGORIES, type Category, MEATS } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormRadioChips } from './FormRadioChips';

interface FormDishChipsProps<Values extends FieldValues> {
  control: Control<Values>;
  categoryName: FieldPath<Values>;
  meatName: FieldPath<Values>;
  categories?: readonly Category[];
}

export function FormDishChips<Values extends FieldValues>({
  control,
  categoryName,
  meatName,
  categories = CATEGORIES,
}: FormDishChipsProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormRadioChips
        control={control}
        name={categoryName}
        label={t('facts.price.dish')}
        options={categories}
        getLabel={(category) => t(`common.categories.${category}`)}
      />
      <FormRadioChips
        control={control}
        name={meatName}
        label={t('common.groups.meats')}
        options={MEATS}
        getLabel={(meat) => t(`common.meats.${meat}`)}
      />
    </>
  );
}
