import { Pressable } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, useTheme } from '../theme';

/** The base of every control. `feedback` is 'opacity', or 'highlight' for a row without its own background. */
export function Touchable({ label, role = 'button', feedback = 'opacity', disabled, style, ...props }) {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'highlight' ? { backgroundColor: colors.pressed } : { opacity: PRESSED_OPACITY };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && { opacity: DISABLED_OPACITY }]}
      {...props}
    />
  );
}
