import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { coverColors, type CoverScheme } from '@/theme/cover-colors';
import { Ball } from './Ball';
import { Turf } from './Turf';

const { cream, ink, white } = coverColors;

/** A ball at the corner flag, with a Bosphorus bridge behind it. */
export function CornerScene({ ground, accent }: CoverScheme): ReactNode {
  return (
    <>
      <Circle cx={238} cy={80} r={20} fill={cream} opacity={0.85} />
      <G opacity={0.4}>
        <Path
          d="M0 144V108Q50 96 130 144zM400 144V104Q350 108 310 144z"
          fill={ink}
        />
        <G fill="none" stroke={ink}>
          <Path d="M156 144V62M320 144V62M60 122H400" strokeWidth={4} />
          <Path
            d="M70 122Q128 104 156 64Q238 164 320 64Q348 104 400 120"
            strokeWidth={2}
          />
          <Path d="M116 102v20M136 87v35M176 86v36M197 102v20M218 111v11M258 111v11M279 102v20M300 86v36M340 87v35M360 102v20" />
        </G>
      </G>
      <Turf horizonY={142} color={ground} />
      <Path
        d="M400 154L84 166L190 240M190 162Q220 190 128 197"
        fill="none"
        stroke={white}
        strokeOpacity={0.85}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path
        d="M86 58Q104 54 114 64T140 72Q128 88 110 86T86 94z"
        fill={accent}
      />
      <Path
        d="M84 166V56"
        stroke={white}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Ellipse cx={252} cy={194} rx={36} ry={6} fill={ink} opacity={0.3} />
      <Ball transform="translate(246 161) rotate(-12) scale(1.12)" />
    </>
  );
}
