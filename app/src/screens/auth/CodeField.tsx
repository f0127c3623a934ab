import { LIMITS, normalizeSignInCode } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Field, useFieldStyles } from '../../components/forms/Field';
import { createStylesHook, SPACING } from '../../theme';

interface CodeFieldProps {
  code: string;
  error: unknown;
  onChange: (code: string) => void;
}

/** One transparent input covers the digit cells, so paste and one-time-code autofill work as in any field. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();

  return (
    <Field label={t('auth.code.label')} isLabelHidden error={error}>
      <View style={styles.cells}>
        {Array.from({ length: LIMITS.signInCodeLength }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              fieldStyles.box,
              styles.cell,
              index === code.length && fieldStyles.focused,
              Boolean(error) && fieldStyles.invalid,
            ]}
          >
            <AppText variant="figureLarge">{code[index]}</AppText>
          </View>
        ))}
        <TextInput
          aria-label={t('auth.code.label')}
          value={code}
          onChangeText={(text) => onChange(normalizeSignInCode(text))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ isRtl }) => ({
  // Digits run left to right in Arabic too.
  cells: { flexDirection: isRtl ? 'row-reverse' : 'row', gap: SPACING.sm },
  cell: { flex: 1, minHeight: 62, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
