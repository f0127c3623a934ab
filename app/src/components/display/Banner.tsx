import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { TextButton, type Action } from '../controls/TextButton';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_COLORS, type Tone } from './tones';
import { UserText } from './UserText';

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  /** The title is prose that a user wrote. */
  hasUserTitle?: boolean;
  message: string;
  tone?: Tone;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  title,
  hasUserTitle,
  message,
  tone = 'neutral',
  action,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const { background, foreground } = TONE_COLORS[tone];
  const TitleText = hasUserTitle ? UserText : AppText;

  return (
    <Row gap="md" aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} color={foreground} />
      <Column align="flex-start" isFlexible>
        {title ? <TitleText variant="label">{title}</TitleText> : null}
        <AppText variant="caption" color={tone === 'danger' ? 'danger' : 'textSecondary'}>
          {message}
        </AppText>
        {action && isNarrow && <TextButton {...action} style={styles.stackedAction} />}
      </Column>
      {action && !isNarrow && <TextButton {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.field, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  stackedAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  action: { maxWidth: '40%', marginVertical: -SPACING.md },
});
