import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { coverColors } from '@/theme/cover-colors';

const { cream, steel, white, wood } = coverColors;

interface ShavingBrushProps {
  transform: string;
  handleColor: string;
}

/** Stands on the origin, 52 wide and 88 high. */
export function ShavingBrush({
  transform,
  handleColor,
}: ShavingBrushProps): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M-12 -42L-26 -74Q0 -102 26 -74L12 -42z" fill={cream} />
      <Path d="M-12 -42L-19 -58Q0 -70 19 -58L12 -42z" fill={wood} />
      <Path
        d="M-14 -38H14Q8 -24 16 -10Q19 0 10 0H-10Q-19 0 -16 -10Q-8 -24 -14 -38z"
        fill={handleColor}
      />
      <Path
        d="M-6 -30Q-4 -20 -9 -8"
        fill="none"
        stroke={white}
        strokeOpacity={0.4}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect x={-15} y={-44} width={30} height={8} rx={3} fill={steel} />
    </G>
  );
}
