import { FlatList } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, MIN_TARGET_SIZE, SCREEN_PADDING } from '../../../theme';
import { collapseWhitespace } from '../collapseWhitespace';

/** The quick replies that match a slash command, above the message box. */
export function QuickReplySuggestions({ quickReplies, onChoose }) {
  const styles = useStyles();

  function renderSuggestion({ item }) {
    return (
      <Touchable
        label={`/${item.shortcut}`}
        accessibilityHint={item.body}
        feedback="highlight"
        onPress={() => onChoose(item)}
        style={styles.row}
      >
        <Text variant="secondary" weight="semibold" color="primary" numberOfLines={1} style={styles.shortcut}>
          {`/${item.shortcut}`}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.body}>
          {collapseWhitespace(item.body)}
        </Text>
      </Touchable>
    );
  }

  return (
    <FlatList
      data={quickReplies}
      renderItem={renderSuggestion}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Half a row shows that the list scrolls.
  list: {
    flexGrow: 0,
    maxHeight: 3.5 * MIN_TARGET_SIZE,
    marginBottom: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_PADDING,
  },
  shortcut: { maxWidth: '50%' },
  body: { flex: 1 },
}));
