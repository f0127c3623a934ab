import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

export function BoxArtwork({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} aria-hidden viewBox="0 0 120 120">
      <G fill="#F4C542">
        <Rect x="30" y="20" width="8" height="40" rx="2" transform="rotate(-16 34 40)" />
        <Rect x="42" y="12" width="8" height="44" rx="2" transform="rotate(-6 46 34)" />
        <Rect x="80" y="20" width="8" height="40" rx="2" transform="rotate(16 84 40)" />
      </G>
      <Rect x="55" y="16" width="8" height="40" rx="2" fill="#E5AE2B" transform="rotate(5 59 36)" />
      <Circle cx="74" cy="36" r="10" fill="#5FA052" />
      <G fill="#7A3E14">
        <Rect x="27" y="41" width="32" height="12" rx="6" transform="rotate(-14 43 47)" />
        <Rect x="62" y="42" width="31" height="12" rx="6" transform="rotate(14 77 48)" />
      </G>
      <Rect x="43" y="35" width="32" height="20" rx="8" fill="#A55709" />
      <Path d="M36 46q6-8 12-3t12-2 12 2 12 3" fill="none" stroke="#FFF9EE" strokeWidth="3.6" strokeLinecap="round" />
      <Path d="M24 53h72l-9 52c-.5 3-3 5-6 5H39c-3 0-5.5-2-6-5z" fill="#FFF" />
      <Path d="M27.2 71h65.6l-3.5 20H30.7z" fill="#F39120" />
    </Svg>
  );
}
