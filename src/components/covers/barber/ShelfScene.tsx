import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { coverColors, type CoverScheme } from '@/theme/cover-colors';
import { Plant } from './Plant';
import { ShavingBrush } from './ShavingBrush';

const { brass, cream, ink, lamp, leaf, red, steel, tea, white, wood } =
  coverColors;

/** A counter with towels, lemon cologne and a glass of tea. */
export function ShelfScene({ ground, accent }: CoverScheme): ReactNode {
  return (
    <>
      <Path
        d={`M0 6${'h400m-400 28'.repeat(7)}M8 0${'v180m48 -180'.repeat(9)}`}
        stroke={white}
        strokeOpacity={0.08}
        strokeWidth={2}
      />
      <Circle
        cx={200}
        cy={108}
        r={64}
        fill={white}
        fillOpacity={0.2}
        stroke={brass}
        strokeWidth={4}
      />
      <Path
        d="M208 82l20 -20M218 88l18 -18"
        stroke={white}
        strokeOpacity={0.5}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect y={186} width={400} height={54} fill={ground} />
      <Rect y={178} width={400} height={11} fill={wood} />
      <Plant transform="translate(56 178) scale(1.15)" />
      <G transform="translate(118 178)">
        <Rect x={-8} y={-98} width={16} height={14} rx={3} fill={ink} />
        <Path
          d="M-6 -84H6V-76Q22 -72 22 -56V-6Q22 0 16 0H-16Q-22 0 -22 -6V-56Q-22 -72 -6 -76z"
          fill={lamp}
        />
        <Rect x={-16} y={-50} width={32} height={36} rx={4} fill={white} />
        <Ellipse cy={-30} rx={10} ry={7.5} fill={brass} />
        <Path d="M0 -37q2 -9 11 -7q-2 8 -11 7z" fill={leaf} />
      </G>
      <ShavingBrush
        transform="translate(176 178) scale(0.9)"
        handleColor={ink}
      />
      {[cream, accent, white].map((color, index) => (
        <G
          key={index}
          transform={`translate(${208 + index * 2} ${162 - index * 16})`}
        >
          <Rect width={70 - index * 4} height={16} rx={8} fill={color} />
          <Path
            d="M1 8H48"
            stroke={ink}
            strokeOpacity={0.2}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </G>
      ))}
      <G transform="translate(320 178)">
        <Path
          d="M-5 -66q-6 -7 0 -13t0 -13M6 -66q-6 -7 0 -13"
          fill="none"
          stroke={white}
          strokeOpacity={0.5}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Path
          d="M-17 -60H17Q8 -38 14 -24Q19 -10 9 -6H-9Q-19 -10 -14 -24Q-8 -38 -17 -60z"
          fill={steel}
        />
        <Path
          d="M-11.5 -50H11.5Q7 -36 12 -23Q16 -12 8 -9H-8Q-16 -12 -12 -23Q-7 -36 -11.5 -50z"
          fill={tea}
        />
        <Path d="M-30 -8H30Q24 0 14 0H-14Q-24 0 -30 -8z" fill={white} />
        <Path d="M-20 -4h7M-4 -4h8M13 -4h7" stroke={red} strokeWidth={4} />
      </G>
    </>
  );
}
