import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DishArtwork } from '../../components/artwork/DishArtwork';
import { Logo } from '../../components/artwork/Logo';
import { AppText } from '../../components/display/AppText';
import { Row } from '../../components/layout/Row';
import { COLORS, RADII, SPACING, useTheme } from '../../theme';
import { LocationArtwork } from './LocationArtwork';

const GRADIENT_COLORS = ['#F9C98F', COLORS.light.accent, COLORS.light.accentPressed] as const;

const MIN_ARTWORK_SIZE = 100;
const TEXT_AND_CONTROLS_HEIGHT = 590;

export function OnboardingHero({ motif }: { motif: 'dishes' | 'location' }): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const size = Math.max(MIN_ARTWORK_SIZE, Math.min(width * 0.68, height - TEXT_AND_CONTROLS_HEIGHT));

  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, { paddingTop: insets.top + SPACING.md }]}
    >
      <Row gap="sm" style={styles.brand}>
        <Logo size={36} />
        <AppText variant="heading" color="textOnAccent">
          Drehpunkt
        </AppText>
      </Row>
      <View style={styles.artwork}>
        {motif === 'dishes' ? <DishGroup size={size} /> : <LocationArtwork size={size} />}
      </View>
    </LinearGradient>
  );
}

function DishGroup({ size }: { size: number }): ReactNode {
  const { isRtl } = useTheme();
  return (
    <Row align="flex-end" style={isRtl && styles.unmirrored}>
      <View style={styles.durum}>
        <DishArtwork category="durum" size={size * 0.66} />
      </View>
      <View style={[styles.doner, { marginHorizontal: -size * 0.36 }]}>
        <DishArtwork category="doner" size={size} />
      </View>
      <View style={styles.box}>
        <DishArtwork category="box" size={size * 0.64} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, overflow: 'hidden', borderBottomStartRadius: RADII.sheet, borderBottomEndRadius: RADII.sheet },
  brand: { paddingHorizontal: SPACING.screen },
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.md },
  unmirrored: { flexDirection: 'row-reverse' },
  durum: { transform: [{ rotate: '-48deg' }] },
  doner: { zIndex: 1 },
  box: { transform: [{ rotate: '12deg' }] },
});
