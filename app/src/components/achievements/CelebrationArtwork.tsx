import type { AchievementCode } from '@drehpunkt/domain';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { COLORS, SPACING } from '../../theme';
import { Column } from '../layout/Column';
import { AchievementBadge } from './AchievementBadge';
import { Confetti } from './Confetti';

const ENTRANCE_TIMING = { duration: 900, easing: Easing.out(Easing.exp) };

/** When the system reduces motion, Reanimated shows the final frame at once. */
export function CelebrationBadge({ code }: { code: AchievementCode }): ReactNode {
  const progress = useSharedValue(0);
  const zoom = useAnimatedStyle(() => ({ transform: [{ scale: 0.5 + progress.get() / 2 }] }));

  useEffect(() => {
    progress.set(withTiming(1, ENTRANCE_TIMING));
  }, [progress]);

  return (
    <Column aria-hidden align="center" justify="center" style={styles.badgeArea}>
      <Confetti progress={progress} />
      <Animated.View style={zoom}>
        <AchievementBadge code={code} isEarned size={184} />
      </Animated.View>
    </Column>
  );
}

export function CelebrationBackdrop(): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx="50" cy="54" r="74">
            <Stop offset="0" stopColor={COLORS.dark.accent} stopOpacity="0.4" />
            <Stop offset="1" stopColor={COLORS.dark.accent} stopOpacity="0" />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="200" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  badgeArea: { height: 260, marginHorizontal: -SPACING.screen, overflow: 'hidden' },
});
