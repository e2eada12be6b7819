import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { CoverDesign } from './cover-design';

/**
 * Fills its parent with a scene, cropped around the center. Scenes are drawn on
 * 400 × 240 and keep their subject within x 36–364 and y 44–200.
 */
export const DrawnCover = memo(function DrawnCover({
  Scene,
  scheme,
}: CoverDesign): ReactNode {
  return (
    <LinearGradient
      aria-hidden
      colors={scheme.backdrop}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 240"
        preserveAspectRatio="xMidYMid slice"
      >
        <Scene {...scheme} />
      </Svg>
    </LinearGradient>
  );
});
