import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { coverColors, type CoverScheme } from '@/theme/cover-colors';
import { Ball } from './Ball';

const { ink, lamp, white } = coverColors;

const HOME_POSITIONS = ['52 120', '112 84', '116 160', '180 100', '246 164'];
const AWAY_POSITIONS = ['348 112', '296 84', '272 122', '226 72', '168 166'];

export function TacticsScene({ ground, accent }: CoverScheme): ReactNode {
  return (
    <>
      <Rect width={400} height={240} fill={ground} />
      {[0, 80, 160, 240, 320].map((x) => (
        <Rect key={x} x={x} width={40} height={240} fill={ink} opacity={0.1} />
      ))}
      <G fill="none" stroke={white} strokeOpacity={0.8} strokeWidth={2}>
        <Rect x={36} y={48} width={328} height={144} rx={2} />
        <Circle cx={200} cy={120} r={28} />
        <Path d="M200 48v144M36 76a44 44 0 0 1 0 88M364 76a44 44 0 0 0 0 88M36 104h-10v32h10M364 104h10v32h-10" />
      </G>
      <Path
        d="M188 112Q204 152 232 161M260 165Q312 168 340 138"
        fill="none"
        stroke={lamp}
        strokeWidth={2.5}
        strokeDasharray="2 7"
        strokeLinecap="round"
      />
      {[...HOME_POSITIONS, ...AWAY_POSITIONS].map((position) => (
        <G key={position} transform={`translate(${position})`}>
          <Circle cy={2.5} r={10} fill={ink} opacity={0.25} />
          <Circle
            r={8.5}
            fill={HOME_POSITIONS.includes(position) ? accent : ink}
            stroke={white}
            strokeWidth={2}
          />
        </G>
      ))}
      <Ball transform="translate(346 134) scale(0.26)" />
    </>
  );
}
