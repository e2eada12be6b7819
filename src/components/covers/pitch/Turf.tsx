import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { coverColors } from '@/theme/cover-colors';

interface TurfProps {
  horizonY: number;
  color: string;
}

/** Mown stripes in perspective, from `horizonY` to the bottom edge. */
export function Turf({ horizonY, color }: TurfProps): ReactNode {
  return (
    <>
      <Rect y={horizonY} width={400} height={240 - horizonY} fill={color} />
      {[-6, -4, -2, 0, 2, 4, 6].map((offset) => (
        <Path
          key={offset}
          d={`M${185 + offset * 30} ${horizonY}h30L${235 + offset * 70} 240h-70z`}
          fill={coverColors.white}
          opacity={0.09}
        />
      ))}
    </>
  );
}
