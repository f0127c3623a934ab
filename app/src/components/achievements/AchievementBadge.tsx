import type { AchievementCode } from '@drehpunkt/domain';
import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { TINTS, useTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Column';
import { ACHIEVEMENT_ICONS } from './achievementIcons';

const HEXAGON_PATH =
  'M47 1.7q3-1.7 6 0l37.3 21.6q3 1.7 3 5.2v43q0 3.5-3 5.2L53 98.3q-3 1.7-6 0L9.7 76.7q-3-1.7-3-5.2v-43q0-3.5 3-5.2z';

interface AchievementBadgeProps {
  code: AchievementCode;
  isEarned: boolean;
  size: number;
}

export function AchievementBadge({ code, isEarned, size }: AchievementBadgeProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={TINTS.peach} />
            <Stop offset="0.5" stopColor={colors.accent} />
            <Stop offset="0.9" stopColor={colors.accentPressed} />
          </LinearGradient>
        </Defs>
        <Path d={HEXAGON_PATH} fill={isEarned ? `url(#${gradientId})` : colors.border} />
        <Circle cx="50" cy="50" r="31" fill={isEarned ? colors.textOnAccent : colors.surface} />
      </Svg>
      <Icon icon={ACHIEVEMENT_ICONS[code]} size={Math.round(size * 0.35)} color={isEarned ? 'accent' : 'textMuted'} />
    </Column>
  );
}
