import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import {
  darkPalette,
  lightPalette,
  type Palette,
  type Tone,
  type ToneName,
} from './palette';
import { fontFamily } from './tokens';

export type AppSide = 'customer' | 'panel';
export type ThemeToneName = ToneName | 'accent';

export interface AppTheme extends MD3Theme {
  palette: Palette & { accent: string; tones: Record<ThemeToneName, Tone> };
}

const paperFonts = configureFonts({
  config: {
    fontFamily: fontFamily.medium,
    fontWeight: 'normal',
    letterSpacing: 0,
  },
});

function createTheme(
  base: MD3Theme,
  palette: Palette,
  side: AppSide,
): AppTheme {
  const accent =
    side === 'panel' ? palette.panelAccent : palette.customerAccent;
  const accentTone =
    side === 'panel' ? palette.tones.green : palette.tones.blue;
  const { surface, onAccent } = palette;
  return {
    ...base,
    // The calendar sets its days in bodySmall, which is 12 points by default.
    fonts: {
      ...paperFonts,
      bodySmall: { ...paperFonts.bodySmall, fontSize: 15, lineHeight: 20 },
    },
    palette: {
      ...palette,
      accent,
      tones: { ...palette.tones, accent: accentTone },
    },
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accentTone.soft,
      onPrimaryContainer: accentTone.foreground,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: accentTone.tint,
      onSecondaryContainer: accentTone.foreground,
      background: palette.background,
      onBackground: palette.text,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.surfaceMuted,
      onSurfaceVariant: palette.textSecondary,
      outline: palette.borderStrong,
      outlineVariant: palette.border,
      error: palette.tones.red.foreground,
      onError: onAccent,
      inverseSurface: palette.text,
      inverseOnSurface: surface,
      backdrop: palette.backdrop,
      elevation: {
        ...base.colors.elevation,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const themes = {
  light: {
    customer: createTheme(MD3LightTheme, lightPalette, 'customer'),
    panel: createTheme(MD3LightTheme, lightPalette, 'panel'),
  },
  dark: {
    customer: createTheme(MD3DarkTheme, darkPalette, 'customer'),
    panel: createTheme(MD3DarkTheme, darkPalette, 'panel'),
  },
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
