import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { coverColors } from '@/theme/cover-colors';

const { ink, lamp, white } = coverColors;

/** The lamps are at the origin; the mast is 90 high and the beam falls to the right. */
export function Floodlight({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path d="M-12 6L14 -6L190 130H30z" fill={white} opacity={0.1} />
      <Circle r={28} fill={lamp} opacity={0.14} />
      <Rect x={-2} width={4} height={90} fill={ink} />
      <Rect x={-17} y={-11} width={34} height={22} rx={4} fill={ink} />
      {[-10, 0, 10].flatMap((x) =>
        [-5, 5].map((y) => (
          <Circle key={`${x} ${y}`} cx={x} cy={y} r={3.6} fill={lamp} />
        )),
      )}
    </G>
  );
}
