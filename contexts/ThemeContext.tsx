import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { PALETTES, type ColorScheme, type Palette } from '@/constants/palette';
import { TEXT_SCALES } from '@/constants/typography';
import { prefsStore } from '@/services/prefs';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** The user's text size, as a factor. */
  textScale: number;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const choice = useStore(prefsStore, (prefs) => prefs.theme);
  const textScale = useStore(prefsStore, (prefs) => TEXT_SCALES[prefs.textSize]);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = choice === 'system' ? systemScheme : choice;
  const theme = useMemo<Theme>(() => ({ scheme, colors: PALETTES[scheme], textScale }), [scheme, textScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider');
  return theme;
}

type MakeStyles<Styles> = (theme: Theme) => Styles;
const sheets = new WeakMap<MakeStyles<unknown>, { theme: Theme; styles: unknown }>();

/** The style sheet that `make` gives for the current theme, built once for all instances of a component. */
export function useStyles<Styles>(make: MakeStyles<Styles>): Styles {
  const theme = useTheme();
  if (sheets.get(make)?.theme !== theme) sheets.set(make, { theme, styles: make(theme) });
  return sheets.get(make)!.styles as Styles;
}
