import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { createStylesHook, SPACING, useTheme } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { IsInsideSheetContext } from '../overlays/Sheet';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  /** Uses the monospaced face. */
  isFigure?: boolean;
  /** Shows a character counter. Longer text is kept, for the schema to refuse, and never cut. */
  lengthLimit?: number;
  onBlur?: () => void;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  isFigure,
  lengthLimit,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const { formatCount } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  const { length } = inputProps.value;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, Boolean(error) && fieldStyles.invalid]}>
        {icon && <Icon icon={icon} color="textMuted" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, isFigure && styles.figure, inputProps.multiline && styles.multiline]}
        />
        {trailing}
        {lengthLimit !== undefined && (
          <AppText
            variant="figureSmall"
            color={length > lengthLimit ? 'danger' : 'textMuted'}
            style={inputProps.multiline && styles.counter}
          >
            {formatCount(length)}/{formatCount(lengthLimit)}
          </AppText>
        )}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors, typography, isRtl }) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input. TextInput does not mirror textAlign.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    textAlign: isRtl ? 'right' : 'left',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  figure: { fontFamily: typography.figure.fontFamily, fontSize: typography.figure.fontSize },
  multiline: { minHeight: 84, marginBottom: SPACING.xl, textAlignVertical: 'top' },
  counter: { position: 'absolute', end: 14, bottom: SPACING.xs },
}));
