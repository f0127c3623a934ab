import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

export function DonerArtwork({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} aria-hidden viewBox="0 0 120 120">
      <Path d="M13 46C26 14 94 14 107 46L60 108z" fill="#D99A45" />
      <G fill="#5FA052">
        <Circle cx="25" cy="43" r="10" />
        <Circle cx="39" cy="32" r="10" />
        <Circle cx="60" cy="27" r="10" />
        <Circle cx="81" cy="32" r="10" />
        <Circle cx="95" cy="43" r="10" />
      </G>
      <G fill="#7A3E14">
        <Rect x="20" y="41" width="30" height="11" rx="5.5" transform="rotate(-24 35 46)" />
        <Rect x="46" y="35" width="30" height="11" rx="5.5" transform="rotate(6 61 40)" />
        <Rect x="72" y="42" width="28" height="11" rx="5.5" transform="rotate(26 86 47)" />
      </G>
      <G fill="#A55709">
        <Rect x="30" y="46" width="32" height="12" rx="6" transform="rotate(-6 46 52)" />
        <Rect x="58" y="46" width="32" height="12" rx="6" transform="rotate(10 74 52)" />
      </G>
      <G fill="#D9412F">
        <Path d="M38 38a9 9 0 0 1 17-7z" />
        <Path d="M70 32a9 9 0 0 1 16 8z" />
      </G>
      <Path
        d="M27 39q3-8 11-8M60 29q5-6 11-3M87 38q7 0 9 7"
        fill="none"
        stroke="#8A3B84"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path
        d="M28 48q7-9 13-3t13-3 13 1 13 1 12 4"
        fill="none"
        stroke="#FFF9EE"
        strokeWidth="3.6"
        strokeLinecap="round"
      />
      <Path d="M11 50c28 9 70 9 98 0 2 4 0 8-3 12l-40 47c-3 4-9 4-12 0L14 62c-3-4-5-8-3-12z" fill="#F2C27B" />
      <Path d="M32 64l8 9M50 65l9 10M69 65l8 9M86 62l4 5" stroke="#C98634" strokeWidth="3" strokeLinecap="round" />
      <Path d="M27 78l33 7 33-7-27 32c-3 4-9 4-12 0z" fill="#FFF" />
      <Path d="M37 89l23 5 23-5" fill="none" stroke="#F39120" strokeWidth="3.5" />
    </Svg>
  );
}
