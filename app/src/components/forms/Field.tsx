import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translateError';
import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Column';
import { useErrorAnnouncement } from '../states/useErrorAnnouncement';

export interface FieldProps {
  label: string;
  /** The label then serves screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** An error code or a thrown error; it replaces the hint. */
  error?: unknown;
}

export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  useErrorAnnouncement(error);

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <AppText variant="overline" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {translateError(t, error)}
        </AppText>
      ) : null}
      {!error && hint ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textPrimary, boxShadow: `0 0 0 1px ${colors.textPrimary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
