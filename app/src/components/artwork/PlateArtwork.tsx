import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

export function PlateArtwork({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} aria-hidden viewBox="0 0 120 120">
      <Circle cx="60" cy="60" r="50" fill="#FFF" />
      <Circle cx="60" cy="60" r="40" fill="#F3EFE8" />
      <G fill="#5FA052">
        <Circle cx="72" cy="36" r="10" />
        <Circle cx="84" cy="47" r="10" />
        <Circle cx="72" cy="52" r="9" />
      </G>
      <Path d="M68 44a8 8 0 0 1 15 5z" fill="#D9412F" />
      <Path d="M67 34q6-4 11 1M82 54q5 0 7-5" fill="none" stroke="#8A3B84" strokeWidth="3" strokeLinecap="round" />
      <Circle cx="74" cy="78" r="16" fill="#F2C27B" />
      <Path d="M68 73l3 1M77 71l2 2M72 82l3-1M81 80l1 3" stroke="#FFF9EE" strokeWidth="2.5" strokeLinecap="round" />
      <G transform="rotate(-18 43 60)">
        <Rect x="31" y="34" width="30" height="12" rx="6" fill="#7A3E14" />
        <Rect x="25" y="45" width="35" height="12" rx="6" fill="#A55709" />
        <Rect x="24" y="56" width="36" height="12" rx="6" fill="#7A3E14" />
        <Rect x="25" y="67" width="29" height="12" rx="6" fill="#A55709" />
        <Path d="M46 38q-11 7-3 13t-2 12-2 11" fill="none" stroke="#FFF9EE" strokeWidth="3.6" strokeLinecap="round" />
      </G>
    </Svg>
  );
}
