import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Each weight is its own family: Android does not select a weight of a font loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontFamily: fontFamilies.bold, letterSpacing: -0.8 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  headline: { fontSize: 16, lineHeight: 21, fontFamily: fontFamilies.semibold, letterSpacing: -0.15 },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular, letterSpacing: -0.1 },
  secondary: { fontSize: 14, lineHeight: 19, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
};

export const MAX_FONT_SCALE = 2;
/** For text inside a control of fixed size, such as a tab or a count. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
