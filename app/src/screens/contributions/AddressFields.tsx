import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/forms/FormTextField';

/** For a form whose schema contains `shopAddressFields`. */
export function AddressFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ name: string; street: string; postcode: string }>();
  // Autofill would suggest the user's own name and address.
  const inputProps = { control, autoComplete: 'off', autoCorrect: false } as const;

  return (
    <>
      <FormTextField {...inputProps} name="name" label={t('contributions.address.name')} autoCapitalize="words" />
      <FormTextField {...inputProps} name="street" label={t('contributions.address.street')} autoCapitalize="words" />
      <FormTextField
        {...inputProps}
        name="postcode"
        label={t('contributions.address.postcode')}
        hint={t('contributions.address.hint')}
        inputMode="numeric"
        isFigure
      />
    </>
  );
}
