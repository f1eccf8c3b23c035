import { useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import { createThemedStyles, radius } from '../../../theme';
import { getContactShortName } from '../../../utils/names';
import { createDeadlineFormatter, formatLinkMessage } from '../linkMessage';

/** The message as the customer will read it. `terms` is null until there is an amount. */
export function LinkPreview({ conversation, terms, studio }) {
  const styles = useStyles();
  const formatDeadline = useMemo(() => createDeadlineFormatter(studio.timezone), [studio.timezone]);
  const deadline = useServerTime(formatDeadline);

  return (
    <View style={styles.preview}>
      <Text
        variant="caption"
        color="textSecondary"
      >{`${getContactShortName(conversation)} will receive`}</Text>
      <View style={styles.frame}>
        {terms ? (
          <View style={styles.bubble}>
            <Text testID="link-preview">
              {formatLinkMessage({ ...terms, description: terms.description || '…' }, deadline, studio)}
              <Text color="primary" style={styles.link}>
                your link
              </Text>
            </Text>
          </View>
        ) : (
          <Text variant="secondary" color="textMuted" align="center">
            The message shows here once there is an amount.
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { gap: 6, marginBottom: 4 },
  frame: {
    minHeight: 84,
    justifyContent: 'center',
    padding: 12,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: radius.bubble,
    borderBottomRightRadius: radius.bubbleTail,
    backgroundColor: colors.primaryContainer,
  },
  link: { textDecorationLine: 'underline' },
}));
