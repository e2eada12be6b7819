import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { coverColors, type CoverScheme } from '@/theme/cover-colors';
import { BarberPole } from './BarberPole';
import { Plant } from './Plant';

const { brass, ink, lamp, steel, steelShade, white } = coverColors;

export function SalonScene({ ground, accent }: CoverScheme): ReactNode {
  return (
    <>
      <Rect y={136} width={400} height={54} fill={ground} opacity={0.3} />
      <Rect y={134} width={400} height={3} fill={white} opacity={0.18} />
      <Rect y={186} width={400} height={54} fill={ground} />
      {Array.from({ length: 11 }, (_, index) => (
        <Path
          key={index}
          d={`M${index * 40} 186l20 12l-20 12l-20 -12zm0 24l20 12l-20 12l-20 -12z`}
          fill={white}
          opacity={0.08}
        />
      ))}
      <Path d="M192 0V52" stroke={ink} strokeWidth={2} />
      <Circle cx={192} cy={66} r={20} fill={lamp} opacity={0.2} />
      <Circle cx={192} cy={65} r={6} fill={lamp} />
      <Path d="M178 64a14 14 0 0 1 28 0z" fill={ink} />
      {[132, 252].map((x) => (
        <G key={x} transform={`translate(${x} 0)`}>
          <Path
            d="M-36 132V82a36 36 0 0 1 72 0v50z"
            fill={white}
            fillOpacity={0.22}
            stroke={brass}
            strokeWidth={3}
          />
          <Path
            d="M-20 84l22 -22M-12 90l14 -14"
            stroke={white}
            strokeOpacity={0.5}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Rect x={-4} y={168} width={8} height={22} fill={steelShade} />
          <Path d="M-24 196q24 -18 48 0z" fill={steel} />
          <Rect x={-2} y={104} width={4} height={12} fill={steel} />
          <Rect x={-13} y={96} width={26} height={12} rx={6} fill={accent} />
          <Rect x={-26} y={112} width={52} height={52} rx={13} fill={accent} />
          <Path
            d="M-12 120v36M0 120v36M12 120v36"
            stroke={ink}
            strokeOpacity={0.18}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Path
            d="M-33 144v20h66v-20"
            fill="none"
            stroke={steel}
            strokeWidth={4}
            strokeLinejoin="round"
          />
          <Path
            d="M-37 143h9M28 143h9"
            stroke={ink}
            strokeWidth={8}
            strokeLinecap="round"
          />
          <Rect x={-30} y={157} width={60} height={15} rx={7} fill={ink} />
        </G>
      ))}
      <Plant transform="translate(58 192) scale(0.95)" />
      <BarberPole transform="translate(332 144) scale(0.72)" />
    </>
  );
}
