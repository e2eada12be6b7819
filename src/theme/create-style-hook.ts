import { StyleSheet } from 'react-native';
import { useAppTheme, type AppTheme } from './theme';

/** Returns a hook that yields the styles for the current theme, built once per palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByPalette = new WeakMap<AppTheme['palette'], Styles>();
  return function useStyles() {
    const theme = useAppTheme();
    const styles =
      stylesByPalette.get(theme.palette) ??
      StyleSheet.create(createStyles(theme));
    stylesByPalette.set(theme.palette, styles);
    return styles;
  };
}
