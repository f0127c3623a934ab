import { LIMITS } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/forms/FormTextField';

export function NoteField({ isRequired }: { isRequired: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ text: string }>();

  return (
    <FormTextField
      control={control}
      name="text"
      label={t('contributions.report.note')}
      placeholder={t(isRequired ? 'contributions.report.noteRequired' : 'contributions.optional')}
      lengthLimit={LIMITS.textLength}
      multiline
    />
  );
}
