import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { COLORS } from '../../theme';

const PIECE_COUNT = 22;
/** Bread, lettuce, sauce and tomato. */
const PIECE_COLORS = [COLORS.dark.accent, '#5DA24E', COLORS.dark.textPrimary, '#D9412F'];
/** In radians. Its multiples spread any number of pieces evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const RADIUS_X = { min: 105, range: 70 };
const RADIUS_Y = { min: 100, range: 25 };

const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = index * GOLDEN_ANGLE;
  const fraction = index / PIECE_COUNT;
  return {
    offsetX: Math.cos(angle) * (RADIUS_X.min + fraction * RADIUS_X.range),
    offsetY: Math.sin(angle) * (RADIUS_Y.min + fraction * RADIUS_Y.range),
    rotationDegrees: 180 + index * 47,
    color: PIECE_COLORS[Math.floor(fraction * PIECE_COLORS.length)],
  };
});

interface ConfettiProps {
  /** 0 at the centre of the parent, 1 at the final positions. */
  progress: SharedValue<number>;
}

export function Confetti({ progress }: ConfettiProps): ReactNode {
  return PIECES.map((piece, index) => <ConfettiPiece key={index} progress={progress} piece={piece} />);
}

function ConfettiPiece({ progress, piece }: ConfettiProps & { piece: (typeof PIECES)[number] }): ReactNode {
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * piece.offsetX },
      { translateY: progress.get() * piece.offsetY },
      { rotate: `${progress.get() * piece.rotationDegrees}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor: piece.color }, motion]} />;
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 6, height: 13, borderRadius: 2 },
});
