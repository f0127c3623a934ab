import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Row } from '../layout/Row';
import { Chip } from './Chip';

interface ChipGroupProps<Option, Selection> {
  options: readonly Option[];
  getLabel: (option: Option) => string;
  getIcon?: (option: Option) => LucideIcon;
  onChange: (selection: Selection) => void;
}

export function RadioChips<Option extends string | number>({
  options,
  getLabel,
  getIcon,
  value,
  onChange,
}: ChipGroupProps<Option, Option> & { value: Option | null | undefined }): ReactNode {
  return (
    <Row role="radiogroup" gap="sm" isWrapping>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          icon={getIcon?.(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

/** `onChange` receives the selection in the order of `options`. */
export function CheckboxChips<Option extends string | number>({
  options,
  getLabel,
  getIcon,
  values,
  onChange,
}: ChipGroupProps<Option, Option[]> & { values: readonly Option[] }): ReactNode {
  function toggleOption(toggled: Option): void {
    onChange(options.filter((option) => (option === toggled ? !values.includes(option) : values.includes(option))));
  }

  return (
    <Row gap="sm" isWrapping>
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={getLabel(option)}
          icon={getIcon?.(option)}
          isSelected={values.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
    </Row>
  );
}
