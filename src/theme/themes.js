import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, fixedColors, lightColors } from './colors';
import { fontFamilies } from './typography';

/** A tone is a foreground colour with the container on which it reaches a contrast of 4.5:1. */
function createTones(colors) {
  return {
    primary: { color: colors.primary, container: colors.primaryContainer },
    assistant: { color: colors.assistant, container: colors.assistantContainer },
    note: { color: colors.note, container: colors.noteContainer },
    warning: { color: colors.warning, container: colors.warningContainer },
    success: { color: colors.success, container: colors.successContainer },
    error: { color: colors.error, container: colors.errorContainer },
    neutral: { color: colors.textSecondary, container: colors.surfaceMuted },
  };
}

function createTheme(paperTheme, navigationTheme, colors) {
  const { background, surface, text, border, primary } = colors;
  return {
    ...paperTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: { ...paperTheme.colors, ...colors, ...fixedColors, onSurface: text, backdrop: colors.scrim },
    tones: createTones(colors),
    navigation: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, background, card: surface, text, border, primary },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkColors);

/** The tone of each of the server's tag colours. */
export const TAG_TONES = {
  cyan: 'primary',
  violet: 'assistant',
  green: 'success',
  yellow: 'note',
  orange: 'warning',
  red: 'error',
  grey: 'neutral',
};
