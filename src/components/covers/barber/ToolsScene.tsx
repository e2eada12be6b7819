import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { coverColors, type CoverScheme } from '@/theme/cover-colors';
import { Scissors } from './Scissors';
import { ShavingBrush } from './ShavingBrush';

const { brass, cream, ink, steel, white } = coverColors;

export function ToolsScene({ ground, accent }: CoverScheme): ReactNode {
  return (
    <>
      {Array.from({ length: 12 }, (_, index) => (
        <Path
          key={index}
          d={`M${index * 56} 0h28l-240 240h-28z`}
          fill={white}
          opacity={0.05}
        />
      ))}
      <Circle cx={200} cy={120} r={74} fill={ground} opacity={0.55} />
      <Circle
        cx={200}
        cy={120}
        r={80}
        fill="none"
        stroke={cream}
        strokeOpacity={0.4}
        strokeWidth={2}
        strokeDasharray="1 7"
        strokeLinecap="round"
      />
      <G transform="translate(200 120) rotate(-38)">
        <Rect x={-14} y={-62} width={11} height={124} rx={5} fill={accent} />
        {Array.from({ length: 19 }, (_, index) => (
          <Rect
            key={index}
            x={-8}
            y={index * 6.7 - 62}
            width={22}
            height={3.4}
            rx={1.7}
            fill={accent}
          />
        ))}
      </G>
      <Scissors transform="translate(196 126) rotate(36) scale(0.88)" />
      <G transform="translate(84 140)">
        <G transform="rotate(-18)">
          <Path
            d="M-2 10V-22H-14Q-19 -22 -19 -28V-70Q-19 -76 -12 -76H4V10z"
            fill={steel}
          />
          <Path
            d="M-16 -27V-71"
            stroke={white}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </G>
        <Path
          d="M2 -2Q-14 26 -38 42"
          fill="none"
          stroke={ink}
          strokeWidth={13}
          strokeLinecap="round"
        />
        <Circle cx={1} cy={0} r={2.5} fill={brass} />
        <Circle cx={-36} cy={41} r={2.5} fill={brass} />
      </G>
      <ShavingBrush
        transform="translate(318 180) rotate(12)"
        handleColor={accent}
      />
      {['110 56', '292 62', '106 190', '368 186'].map((position) => (
        <Path
          key={position}
          d={`M${position}q1 7 8 8q-7 1 -8 8q-1 -7 -8 -8q7 -1 8 -8z`}
          fill={cream}
          opacity={0.7}
        />
      ))}
    </>
  );
}
