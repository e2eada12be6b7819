import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { coverColors } from '@/theme/cover-colors';

const { blue, lamp, red, steel, steelShade, white } = coverColors;

/** Drawn around the origin, 36 wide and 124 high. */
export function BarberPole({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Circle cy={-52} r={18} fill={lamp} opacity={0.2} />
      <Circle cy={-52} r={10} fill={lamp} />
      <Rect x={-13} y={-40} width={26} height={88} fill={white} />
      {[red, blue, red, blue].map((color, index) => (
        <Path
          key={index}
          d={`M-13 ${index * 20 - 26}l26 -15v10l-26 15z`}
          fill={color}
        />
      ))}
      <Rect x={-9} y={-40} width={4} height={88} fill={white} opacity={0.35} />
      <Circle cy={55} r={7} fill={steelShade} />
      <Rect x={-18} y={-46} width={36} height={10} rx={4} fill={steel} />
      <Rect x={-18} y={43} width={36} height={10} rx={4} fill={steel} />
    </G>
  );
}
