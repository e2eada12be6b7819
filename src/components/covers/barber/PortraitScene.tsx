import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { coverColors, type CoverScheme } from '@/theme/cover-colors';
import { BarberPole } from './BarberPole';

const { brass, cream, hair, ink, skin, white, wood } = coverColors;

export function PortraitScene({ accent }: CoverScheme): ReactNode {
  return (
    <G transform="translate(200 120)">
      {Array.from({ length: 18 }, (_, index) => (
        <Path
          key={index}
          d="M0 0L260 -22v44z"
          transform={`rotate(${index * 20})`}
          fill={white}
          opacity={0.07}
        />
      ))}
      <Circle r={76} fill={brass} />
      <Circle r={71} fill={cream} />
      <Path
        d="M-50 50Q-36 34 0 32Q36 34 50 50A71 71 0 0 1 -50 50z"
        fill={accent}
      />
      <Path d="M-20 35L0 68L20 35z" fill={white} />
      {[-1, 1].map((direction) => (
        <Ellipse
          key={direction}
          cx={direction * 30}
          cy={-6}
          rx={6}
          ry={9}
          fill={skin}
        />
      ))}
      <Rect x={-28} y={-42} width={56} height={72} rx={20} fill={skin} />
      <Path
        d="M-29 -10Q-38 -42 -22 -49Q-14 -66 12 -62Q26 -61 34 -64Q37 -52 30 -45Q35 -30 29 -10L24 -31Q0 -28 -16 -37Q-23 -33 -25 -28z"
        fill={hair}
      />
      <Path
        d="M-14 -48Q0 -58 22 -54M-6 -42Q8 -49 22 -46"
        fill="none"
        stroke={wood}
        strokeOpacity={0.6}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      {[-1, 1].map((direction) => (
        <G key={direction} transform={`scale(${direction} 1)`}>
          <Path
            d="M-0.5 24Q10 24 13 14Q25 10 26 -10H29Q34 20 22 37Q12 50 -0.5 52z"
            fill={hair}
          />
          <Path
            d="M-0.5 6Q7 0 14 7Q20 12 26 5Q26 20 12 18Q4 17 -0.5 12z"
            fill={ink}
          />
          <Path
            d="M6 -20Q13 -24 20 -19"
            fill="none"
            stroke={hair}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
          <Path
            d="M8 -11Q13 -7 18 -11"
            fill="none"
            stroke={hair}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
      ))}
      <Path
        d="M-4 -1Q0 2 4 -1"
        fill="none"
        stroke={wood}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <BarberPole transform="translate(-122 22) scale(0.8)" />
      <BarberPole transform="translate(122 22) scale(0.8)" />
    </G>
  );
}
