import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { coverColors } from '@/theme/cover-colors';

const { ink, white } = coverColors;

/** Drawn around the origin, with a radius of 30. */
export function Ball({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Circle r={30} fill={white} />
      <Path d="M0 -11L10.5 -3.4L6.5 8.9H-6.5L-10.5 -3.4z" fill={ink} />
      {[0, 72, 144, 216, 288].map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Path
            d="M0 -21L9.5 -26L8 -28.9A30 30 0 0 0 -8 -28.9L-9.5 -26z"
            fill={ink}
          />
          <Path
            d="M0 -11V-21M9.5 -26L21.8 -17"
            stroke={ink}
            strokeWidth={1.2}
          />
        </G>
      ))}
      <Path
        d="M26 -15A30 30 0 0 1 -21 21A38 38 0 0 0 26 -15z"
        fill={ink}
        opacity={0.12}
      />
    </G>
  );
}
