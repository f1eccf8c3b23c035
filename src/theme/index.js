import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

export { useTheme };
export * from './metrics';
export { TAG_TONES } from './themes';
export { fontFamilies, MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography } from './typography';

/** Returns a `useStyles` hook. `buildStyles(theme)` runs once per colour scheme. */
export function createThemedStyles(buildStyles) {
  const stylesByScheme = new Map();

  function getStyles(theme) {
    if (!stylesByScheme.has(theme.dark))
      stylesByScheme.set(theme.dark, StyleSheet.create(buildStyles(theme)));
    return stylesByScheme.get(theme.dark);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
