import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { Icon } from './Icon';

/** An icon on a rounded square of its tone. */
export function IconTile({ icon, tone = 'primary', size = 32 }) {
  const { tones } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 3, backgroundColor: tones[tone].container };
  return (
    <View style={[styles.tile, shape]}>
      <Icon icon={icon} size={Math.round(size * 0.3 + 8)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
