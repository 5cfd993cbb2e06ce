import { createContext, useContext, type ReactNode } from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { darkTheme, lightTheme, type Theme } from './themes';

const ThemeContext = createContext<Theme>(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Follows the system. One listener here spares every piece of text a listener of its own. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds a style sheet once for each theme, and returns a hook that picks the current one. */
export function makeStyles<const T extends Styles>(build: (theme: Theme) => T): () => T {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme() === darkTheme ? dark : light;
  };
}
