import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { coverColors, type CoverScheme } from '@/theme/cover-colors';
import { Ball } from './Ball';
import { Turf } from './Turf';

const { ink, white } = coverColors;

export function GoalScene({ ground, accent }: CoverScheme): ReactNode {
  return (
    <>
      <Path
        d={`M-10 150v-14${'a22 20 0 0 1 38 -4a16 16 0 0 1 28 4'.repeat(7)}v14z`}
        fill={ink}
        opacity={0.35}
      />
      <Turf horizonY={146} color={ground} />
      <Path d="M88 168V62H312V168L292 154H108z" fill={ink} opacity={0.2} />
      <G fill="none" stroke={white} strokeOpacity={0.45}>
        <Path
          d={`M108 76${'v78m11.5 -78'.repeat(17)}M108 76${'h184m-184 11.1'.repeat(8)}`}
        />
        <Path
          d={`M88 62${'l20 14m-20 -1'.repeat(7)}M312 62${'l-20 14m20 -1'.repeat(7)}M98 69v92M302 69v92M88 168l20 -14M312 168l-20 -14`}
        />
      </G>
      <Path
        d="M0 168H400M52 168C20 226 380 226 348 168"
        fill="none"
        stroke={white}
        strokeOpacity={0.8}
        strokeWidth={2.5}
      />
      <Path
        d="M88 169V62H312V169"
        fill="none"
        stroke={white}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <Path
        d="M88 160V62H312V160"
        fill="none"
        stroke={accent}
        strokeWidth={7}
        strokeDasharray="14 15"
        strokeLinejoin="round"
      />
      <Path
        d="M120 204Q160 118 248 84L262 120Q180 136 120 204z"
        fill={white}
        opacity={0.3}
      />
      <Ball transform="translate(258 101) rotate(20) scale(0.68)" />
    </>
  );
}
