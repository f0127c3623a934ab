import { useId, type ReactNode } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactNode {
  const clipId = useId();
  return (
    <Svg width={size} height={size} aria-hidden viewBox="0 0 96 96">
      <Rect width="96" height="96" rx="22" fill="#17140F" />
      <Defs>
        <ClipPath id={clipId}>
          <Path d="M33 21h30c6.5 0 10.5 5.5 8.5 11.8C67.5 46 59.5 62 52 73.5c-2 3-6 3-8 0C36.5 62 28.5 46 24.5 32.8 22.5 26.5 26.5 21 33 21z" />
        </ClipPath>
      </Defs>
      <Path d="M48 12v72" stroke="#F5F4F2" strokeWidth="4.5" strokeLinecap="round" />
      <Path d="M36 84h24" stroke="#F5F4F2" strokeWidth="4.5" strokeLinecap="round" />
      <G clipPath={`url(#${clipId})`}>
        <Rect width="96" height="96" fill="#F39120" />
        <Path d="M18 37q30 4 60-8M18 50q30 4 60-8M18 63q30 4 60-8" fill="none" stroke="#17140F" strokeWidth="3.2" />
      </G>
    </Svg>
  );
}
