import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme, type AppTheme, type ThemeToneName } from '@/theme/theme';
import type { FontWeight, TextVariant } from '@/theme/tokens';
import { typography, fontFamily, MAX_FONT_SCALE } from '@/theme/tokens';

export type TextColor =
  'default' | 'secondary' | 'muted' | 'onAccent' | ThemeToneName;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
  /** Tabular figures, for times and prices. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export function getTextColor({ palette }: AppTheme, color: TextColor): string {
  if (color === 'default') return palette.text;
  if (color === 'secondary') return palette.textSecondary;
  if (color === 'muted') return palette.textMuted;
  if (color === 'onAccent') return palette.onAccent;
  if (color === 'accent') return palette.accent;
  return palette.tones[color].foreground;
}

export function AppText({
  variant = 'body',
  color = 'default',
  weight,
  isNumeric,
  isCentered,
  style,
  children,
  ...props
}: AppTextProps): ReactNode {
  const theme = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { minWidth: 0, color: getTextColor(theme, color) },
        weight && { fontFamily: fontFamily[weight] },
        isNumeric && { fontVariant: ['tabular-nums'] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
