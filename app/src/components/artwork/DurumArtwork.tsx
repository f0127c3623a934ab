import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

export function DurumArtwork({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} aria-hidden viewBox="0 0 120 120">
      <G transform="rotate(28 60 60)">
        <Ellipse cx="60" cy="27" rx="22" ry="11" fill="#D99A45" />
        <G fill="#5FA052">
          <Circle cx="46" cy="22" r="8" />
          <Circle cx="60" cy="15" r="8" />
          <Circle cx="74" cy="22" r="8" />
        </G>
        <Rect x="42" y="21" width="24" height="10" rx="5" fill="#7A3E14" transform="rotate(-14 54 26)" />
        <Rect x="54" y="26" width="24" height="11" rx="5" fill="#A55709" />
        <Path d="M58 22a8 8 0 0 1 15 4z" fill="#D9412F" />
        <Path d="M45 30q5-6 10-2t10 0 10 1" fill="none" stroke="#FFF9EE" strokeWidth="3" strokeLinecap="round" />
        <Path d="M38 28q22 13 44 0v70c0 16-44 16-44 0z" fill="#F2C27B" />
        <Path d="M82 28q-14 22-44 32v14h44z" fill="#E8B061" />
        <Path d="M46 42l7 2M68 52l7 2M55 61l7 2" stroke="#C98634" strokeWidth="3" strokeLinecap="round" />
        <Path d="M36 68l12 5 10-5 13 6 13-6v31c0 17-48 17-48 0z" fill="#FFF" />
        <Path d="M36 86q24 8 48 0" fill="none" stroke="#F39120" strokeWidth="3.5" />
      </G>
    </Svg>
  );
}
