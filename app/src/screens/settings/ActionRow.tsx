import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/layout/ListRow';
import { useTheme } from '../../theme';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  /** Shows a spinner and ignores presses. */
  isPending: boolean;
  onPress: () => void;
}

/** A row that runs an action instead of opening a screen. */
export function ActionRow({ isPending, onPress, ...rowProps }: ActionRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      tone="neutral"
      trailing={
        isPending ? <ActivityIndicator aria-busy aria-label={t('common.loading')} color={colors.textMuted} /> : null
      }
      onPress={isPending ? undefined : onPress}
    />
  );
}
