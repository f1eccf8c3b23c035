import { Text as NativeText } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, typography, useTheme } from '../theme';

/** `variant` is a key of `typography`, `weight` of `fontFamilies`, and `color` of the theme's colours or tones. */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...props }) {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: tones[color]?.color ?? colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
