import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useServerTime } from '../../../hooks/useServerTime';
import { selectMe } from '../../../store/directory/selectors';
import { MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, SCREEN_PADDING } from '../../../theme';
import { getFirstName } from '../../../utils/names';
import { getGreeting } from '../greeting';

export function HomeHeader() {
  const navigation = useNavigation();
  const me = useSelector(selectMe);
  const greeting = useServerTime(getGreeting);
  const isNarrow = useIsNarrow();
  const name = me?.member.name ?? '';

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {me?.studio.name ?? 'Your studio'}
        </Text>
        <Text
          role="heading"
          variant={isNarrow ? 'title' : 'largeTitle'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {name ? `${greeting}, ${getFirstName(name)}` : greeting}
        </Text>
      </View>
      <Touchable label="Your account" onPress={() => navigation.navigate('Settings')}>
        <Avatar name={name} size={MIN_TARGET_SIZE} tone="primary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    paddingBottom: 12,
  },
  texts: { flex: 1 },
});
