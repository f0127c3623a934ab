import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import List from 'lucide-react-native/icons/list';
import LogOut from 'lucide-react-native/icons/log-out';
import Reply from 'lucide-react-native/icons/reply';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

/** Mirrored in a right-to-left layout. */
const DIRECTIONAL_ICONS: LucideIcon[] = [
  ArrowRight,
  ChevronLeft,
  ChevronRight,
  List,
  LogOut,
  Reply,
  TrendingDown,
  TrendingUp,
];

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Memoized, because react-native-svg parses every shape's attributes again on each render. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  isFilled,
}: IconProps): ReactNode {
  const { colors, isRtl } = useTheme();
  return (
    <View aria-hidden style={isRtl && DIRECTIONAL_ICONS.includes(Glyph) && styles.mirrored}>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
