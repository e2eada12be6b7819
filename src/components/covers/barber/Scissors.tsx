import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { coverColors } from '@/theme/cover-colors';

const { brass, ink, steel, white } = coverColors;

/** Drawn upright around its pivot, 76 wide and 140 high. */
export function Scissors({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      {[-1, 1].map((direction) => (
        <G key={direction} transform={`scale(${direction} 1) rotate(16)`}>
          <Path
            d="M-4 8C-9 -20 -6 -55 2 -80L5 8z"
            fill={direction < 0 ? steel : white}
          />
          <Path
            d="M0 6L-3 32"
            stroke={brass}
            strokeWidth={7}
            strokeLinecap="round"
          />
          <Ellipse
            cx={-7}
            cy={46}
            rx={11}
            ry={14}
            fill="none"
            stroke={brass}
            strokeWidth={6}
          />
        </G>
      ))}
      <Circle r={3} fill={ink} />
    </G>
  );
}
