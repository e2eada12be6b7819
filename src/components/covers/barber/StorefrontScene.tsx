import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { coverColors, type CoverScheme } from '@/theme/cover-colors';
import { BarberPole } from './BarberPole';
import { Plant } from './Plant';
import { Scissors } from './Scissors';

const { brass, cream, ink, lamp, white, wood } = coverColors;

const BRICK_POSITIONS = [
  '14 60',
  '30 74',
  '-4 74',
  '20 118',
  '352 96',
  '372 110',
  '338 110',
  '366 150',
  '70 20',
  '220 14',
  '310 24',
];

export function StorefrontScene({ ground, accent }: CoverScheme): ReactNode {
  return (
    <>
      {BRICK_POSITIONS.map((position) => (
        <Path
          key={position}
          d={`M${position}h30v10h-30z`}
          fill={white}
          opacity={0.09}
        />
      ))}
      <Rect y={192} width={400} height={48} fill={ground} />
      <Rect x={96} y={66} width={216} height={126} fill={ink} />
      <Rect x={106} y={80} width={128} height={88} rx={4} fill={lamp} />
      <Path
        d="M106 150l60 -70h22l-76 88h-6zM196 168l38 -44v14l-26 30z"
        fill={white}
        opacity={0.4}
      />
      <Circle cx={170} cy={132} r={28} fill={ground} />
      <Scissors transform="translate(170 135) scale(0.31)" />
      <Path
        d="M108 176h58v9h-58zM174 176h58v9h-58z"
        fill={white}
        opacity={0.12}
      />
      <Rect x={246} y={80} width={56} height={112} fill={wood} />
      <Rect x={254} y={88} width={40} height={62} rx={3} fill={lamp} />
      <Path
        d="M264 120l10 -10l10 10"
        fill="none"
        stroke={ink}
        strokeWidth={1.5}
      />
      <Rect x={261} y={120} width={26} height={12} rx={2} fill={accent} />
      <Rect
        x={254}
        y={164}
        width={40}
        height={21}
        rx={2}
        fill={ink}
        opacity={0.2}
      />
      <Circle cx={254} cy={157} r={3} fill={brass} />
      <Path
        d="M246 192h56l20 48h-96zM106 192h110l-14 48H80z"
        fill={lamp}
        opacity={0.1}
      />
      <Rect x={96} y={80} width={216} height={20} fill={ink} opacity={0.15} />
      {Array.from({ length: 9 }, (_, index) => (
        <Path
          key={index}
          d={`M${96 + index * 24} 50h24L${113 + index * 26} 82a13 12 0 0 1 -26 0z`}
          fill={index % 2 ? cream : accent}
        />
      ))}
      <Rect x={92} y={45} width={224} height={7} rx={3} fill={ink} />
      <BarberPole transform="translate(62 136) scale(0.78)" />
      <Plant transform="translate(342 196) scale(0.85)" />
    </>
  );
}
