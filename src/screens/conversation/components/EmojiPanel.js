import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { emojiChosen } from '../../../store/preferences/slice';
import { createThemedStyles } from '../../../theme';
import { EmojiCategories } from './EmojiCategories';
import { EmojiSearch } from './EmojiSearch';

/**
 * `panel` is the result of `useEmojiPanel`.
 * rn-emoji-keyboard supplies only the data: its own keyboard has 28-point targets without labels.
 */
export function EmojiPanel({ panel, onInsert, onBackspace }) {
  const styles = useStyles();
  const dispatch = useDispatch();

  function chooseEmoji(emoji) {
    onInsert(emoji);
    dispatch(emojiChosen(emoji));
  }

  return (
    <View style={styles.panel}>
      {panel.isSearching ? (
        <EmojiSearch onChoose={chooseEmoji} onBack={panel.showCategories} />
      ) : (
        <EmojiCategories onChoose={chooseEmoji} onSearch={panel.showSearch} onBackspace={onBackspace} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: 4, marginTop: 8, paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.border },
}));
