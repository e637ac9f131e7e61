import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { type Colors, type Theme, themes } from '../constants/theme';
import { useRuntime } from './RuntimeContext';

export const ThemeContext = createContext<Theme>(themes.light);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { device, settingsStore } = useRuntime();
  const preference = useStore(settingsStore, state => state.appearance);
  const systemScheme = useSyncExternalStore(
    device.appearance.subscribe,
    device.appearance.getScheme,
  );
  const override = preference === 'system' ? null : preference;
  useLayoutEffect(() => device.appearance.overrideScheme(override), [device, override]);
  const theme = themes[override ?? systemScheme];

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(themes.light.colors)),
    dark: StyleSheet.create(buildStyles(themes.dark.colors)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
