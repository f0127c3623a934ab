import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { TONE_COLORS, type Tone } from '../display/tones';
import { Column } from './Column';
import { Row } from './Row';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** An avatar or thumbnail instead of `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
          <Icon icon={icon} color={foreground} />
        </View>
      )}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'textPrimary'}>
          {title}
        </AppText>
        <RowSubtitle text={subtitle} />
      </Column>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} color="textMuted" /> : trailing}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

export function RowSubtitle({ text }: { text?: string }): ReactNode {
  if (!text) return null;
  return (
    <AppText variant="caption" color="textMuted">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: SPACING.md },
  iconCircle: { width: 40, height: 40, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
