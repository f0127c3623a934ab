import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { RadioChips } from '../controls/ChipGroups';
import { Field } from './Field';

interface FormRadioChipsProps<Values extends FieldValues, Option> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  options: readonly Option[];
  getLabel: (option: Option) => string;
}

export function FormRadioChips<Values extends FieldValues, Option extends string>({
  control,
  name,
  label,
  ...chipProps
}: FormRadioChipsProps<Values, Option>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <RadioChips {...chipProps} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
