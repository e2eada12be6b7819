import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { coverColors, type CoverScheme } from '@/theme/cover-colors';
import { Ball } from './Ball';
import { Floodlight } from './Floodlight';
import { Turf } from './Turf';

const { cream, ink, white } = coverColors;

const ROOFS =
  'M0 140v-24h24v-10h22v16h30v-14h22v12h34v-8h22v10h130v-14h24v10h30v-16h24v12h38v26z';
const GALATA_TOWER = 'M110 140V84h-3v-6h3v-7l9 -23l9 23v7h3v6h-3v56z';
const MOSQUE =
  'M196 140V74l2.5 -16l2.5 16v38h5a14 14 0 0 1 12 -12a20 20 0 0 1 19 -18l1 -9l1 9a20 20 0 0 1 19 18a14 14 0 0 1 12 12h5V74l2.5 -16l2.5 16v66z';

/** A floodlit pitch below the Istanbul skyline. */
export function SkylineScene({ ground }: CoverScheme): ReactNode {
  return (
    <>
      <Circle cx={162} cy={72} r={13} fill={cream} opacity={0.9} />
      <G fill={ink} opacity={0.4}>
        <Path d={ROOFS} />
        <Path d={GALATA_TOWER} />
        <Path d={MOSQUE} />
      </G>
      <Turf horizonY={138} color={ground} />
      <G
        fill="none"
        stroke={white}
        strokeOpacity={0.85}
        strokeWidth={2}
        strokeLinejoin="round"
      >
        <Path d="M84 146H316L388 202H12zM200 146v56M68 158C124 158 104 184 35 184M332 158C276 158 296 184 365 184" />
        <Ellipse cx={200} cy={170} rx={36} ry={11} />
      </G>
      <Path
        d="M64 162v-22l-20 12v26M336 162v-22l20 12v26"
        fill={white}
        fillOpacity={0.25}
        stroke={white}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Floodlight transform="translate(66 68) scale(0.8)" />
      <Floodlight transform="translate(312 68) scale(-0.8 0.8)" />
      <Ball transform="translate(246 184) scale(0.3)" />
    </>
  );
}
