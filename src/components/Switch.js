import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '../theme';

/** The platform's switch in the theme's colours. */
export function Switch({ label, value, onValueChange, disabled }) {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onValueChange}
      disabled={disabled}
      hitSlop={12}
      trackColor={{ true: colors.primary, false: colors.textMuted }}
      thumbColor={colors.onBrand}
    />
  );
}
