import { View } from 'react-native';

import { createThemedStyles, radius } from '../theme';
import { getContactShortName } from '../utils/names';
import { Text } from './Text';

/** `children` in an outbound bubble, as the contact of `conversation` will receive it. */
export function MessagePreview({ conversation, children }) {
  const styles = useStyles();
  return (
    <View style={styles.preview}>
      <Text variant="caption" color="textMuted">
        {`${getContactShortName(conversation)} will receive`}
      </Text>
      <View style={styles.frame}>
        <View style={styles.bubble}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { gap: 6 },
  frame: {
    alignItems: 'flex-end',
    padding: 12,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  bubble: {
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: radius.bubble,
    borderBottomRightRadius: radius.bubbleTail,
    backgroundColor: colors.primaryContainer,
  },
}));
