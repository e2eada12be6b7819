import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider,
} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { themes, type AppSide } from './theme';

// The icons that the date picker requests from Paper by name.
const iconsByPaperName: Record<string, typeof ChevronDown> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon({ name, color, size }) {
    const Icon = iconsByPaperName[name];
    return Icon ? <Icon color={color} size={size} /> : null;
  },
};

interface AppThemeProviderProps {
  side: AppSide;
  children: ReactNode;
}

export function AppThemeProvider({
  side,
  children,
}: AppThemeProviderProps): ReactNode {
  const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light'][side];
  const navigationTheme = useMemo(() => {
    const base = theme.dark ? DarkTheme : DefaultTheme;
    const { accent, background, surface, text, border } = theme.palette;
    return {
      ...base,
      colors: {
        ...base.colors,
        primary: accent,
        background,
        card: surface,
        text,
        border,
      },
    };
  }, [theme]);

  return (
    <ThemeProvider value={navigationTheme}>
      <PaperProvider theme={theme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ThemeProvider>
  );
}
