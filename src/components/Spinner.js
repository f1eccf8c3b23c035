import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme';

export function Spinner({ color = 'primary', label = 'Loading', ...props }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} {...props} />;
}
