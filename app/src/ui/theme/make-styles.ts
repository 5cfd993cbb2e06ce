import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './themes';
import { useTheme } from './use-theme';

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds a style sheet once for each theme, and returns a hook that picks the current one. */
export function makeStyles<const T extends Styles>(build: (theme: Theme) => T): () => T {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme() === darkTheme ? dark : light;
  };
}
