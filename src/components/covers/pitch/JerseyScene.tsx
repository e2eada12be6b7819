import type { ReactNode } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { coverColors, type CoverScheme } from '@/theme/cover-colors';
import { Ball } from './Ball';
import { Turf } from './Turf';

const { ink, white } = coverColors;

/** Each `number` is the stroke of a digit: 7, 10 and 9. */
const JERSEYS = [
  { transform: 'translate(102 76) rotate(5)', number: 'M-8 28H8L-3 56' },
  {
    transform: 'translate(200 80)',
    number: 'M-15 32l5 -4v28M0 36a7 8 0 0 1 14 0v12a7 8 0 0 1 -14 0z',
  },
  {
    transform: 'translate(298 76) rotate(-5)',
    number: 'M8 37a8 9 0 1 0 0 0.1V47q0 11 -14 8',
  },
];

/** Shirts on a line in front of the pitch's fence. */
export function JerseyScene({ ground, accent }: CoverScheme): ReactNode {
  return (
    <>
      <Path
        d={`M-176 0${'l176 176m-154 -176'.repeat(27)}M0 0${'l-176 176m198 -176'.repeat(27)}`}
        stroke={white}
        strokeOpacity={0.13}
      />
      <Turf horizonY={174} color={ground} />
      <Rect y={171} width={400} height={4} fill={ink} opacity={0.4} />
      <Path
        d="M0 64Q200 98 400 64"
        fill="none"
        stroke={white}
        strokeWidth={2}
      />
      {JERSEYS.map(({ transform, number }, index) => {
        const [shirtColor, trimColor] =
          index === 1 ? [white, ink] : [accent, white];
        return (
          <G key={transform} transform={transform}>
            <Path
              d="M-10 0Q0 8 10 0L28 3L44 24L32 33L25 25V76Q0 81 -25 76V25L-32 33L-44 24L-28 3z"
              fill={shirtColor}
            />
            <Path
              d="M-10 1Q0 9 10 1M42 23L31 31M-42 23L-31 31"
              fill="none"
              stroke={trimColor}
              strokeWidth={3}
            />
            <Path
              d={number}
              fill="none"
              stroke={trimColor}
              strokeWidth={4.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Path
              d="M-21 -4v10M21 -4v10"
              stroke={ink}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </G>
        );
      })}
      <Ellipse cx={254} cy={198} rx={18} ry={3.5} fill={ink} opacity={0.3} />
      <Ball transform="translate(251 182) scale(0.54)" />
    </>
  );
}
