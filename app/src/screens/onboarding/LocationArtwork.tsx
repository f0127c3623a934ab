import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { DishArtwork } from '../../components/artwork/DishArtwork';
import { COLORS, TINTS } from '../../theme';

const { surface, surfaceInverse, markerOpen } = COLORS.light;

/** A map pin with a döner, above concentric distance rings. */
export function LocationArtwork({ size }: { size: number }): ReactNode {
  return (
    <View>
      <Svg width={size * 1.3} height={size} viewBox="0 0 156 120" aria-hidden>
        <Ellipse cx={78} cy={96} rx={76} ry={23} fill={surface} opacity={0.18} />
        <Ellipse cx={78} cy={96} rx={50} ry={15} fill={surface} opacity={0.25} />
        <Ellipse cx={78} cy={96} rx={22} ry={7} fill={surface} opacity={0.55} />
        <Circle cx={24} cy={88} r={5} fill={markerOpen} stroke={surface} strokeWidth={2} />
        <Circle cx={130} cy={86} r={4} fill={markerOpen} stroke={surface} strokeWidth={2} />
        <Circle cx={112} cy={108} r={6} fill={markerOpen} stroke={surface} strokeWidth={2} />
        <Path d="M78 96C68 82 42 66 42 41a36 36 0 0 1 72 0c0 25-26 41-36 55z" fill={surfaceInverse} />
        <Circle cx={78} cy={41} r={30} fill={TINTS.peach} />
      </Svg>
      <View style={[styles.dish, { top: size * 0.13 }]}>
        <DishArtwork category="doner" size={size * 0.42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dish: { position: 'absolute', alignSelf: 'center' },
});
