import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '../forms/FormTextField';

export function DisplayNameField<Values extends FieldValues>(
  props: Pick<FormTextFieldProps<Values>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <FormTextField
      {...props}
      label={t('auth.account.displayName')}
      hint={t('auth.account.displayNameHint')}
      icon={UserRound}
      autoComplete="given-name"
    />
  );
}
