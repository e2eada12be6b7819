import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { coverColors } from '@/theme/cover-colors';

const { cream, ink, leaf } = coverColors;

/** Stands on the origin, 56 wide and 74 high. */
export function Plant({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      {[-44, 44, -20, 20, 0].map((angle) => (
        <Path
          key={angle}
          transform={`translate(0 -20) rotate(${angle})`}
          d={`M0 0Q-14 -28 0 ${Math.abs(angle) / 3 - 54}Q14 -28 0 0z`}
          fill={leaf}
          stroke={ink}
          strokeOpacity={0.2}
        />
      ))}
      <Path d="M-15 -25H15L11 0H-11z" fill={cream} />
    </G>
  );
}
