import { Text as NativeText } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, MIN_TARGET_SIZE, radius } from '../../../theme';

export function EmojiButton({ item: { emoji, name }, width = MIN_TARGET_SIZE, onChoose }) {
  const styles = useStyles();
  return (
    <Touchable
      label={name}
      feedback="highlight"
      onPress={() => onChoose(emoji)}
      style={[styles.button, { width }]}
    >
      <NativeText allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </NativeText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  emoji: { fontSize: 26, color: colors.text },
}));
