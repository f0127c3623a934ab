import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { AppText } from '../display/AppText';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** Holds the text as typed. Validate it with `priceTextSchema` and convert it with `parsePriceCents`. */
export function FormPriceField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  return (
    <FormTextField inputMode="decimal" isFigure trailing={<AppText color="textSecondary">€</AppText>} {...props} />
  );
}
