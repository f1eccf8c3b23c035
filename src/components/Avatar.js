import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { getInitials } from '../utils/names';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = ['assistant', 'success', 'warning', 'primary', 'error', 'note'];

function pickTone(name) {
  const hash = [...name].reduce((value, character) => (value * 31 + character.codePointAt(0)) % 9973, 0);
  return TONES[hash % TONES.length];
}

/** Initials on a tone that follows from the name, or a person icon when there is no name. */
export function Avatar({ name = '', size = 52, tone = name ? pickTone(name) : 'neutral' }) {
  const { tones } = useTheme();
  const initials = getInitials(name);
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].container };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {initials ? (
        <Text
          color={tone}
          weight="semibold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size * 0.45} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
