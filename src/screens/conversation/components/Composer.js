import ArrowUp from 'lucide-react-native/icons/arrow-up';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import Smile from 'lucide-react-native/icons/smile';
import { useRef } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { Input } from '../../../components/Input';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles, DISABLED_OPACITY, MIN_TARGET_SIZE } from '../../../theme';
import { useComposer } from '../hooks/useComposer';
import { useCursor } from '../hooks/useCursor';
import { useEmojiPanel } from '../hooks/useEmojiPanel';
import { ComposerTools } from './ComposerTools';
import { EmojiPanel } from './EmojiPanel';

export function Composer({ conversation, openSheet }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isOnline = useIsOnline();
  const inputRef = useRef(null);
  const { text, setText, sendText, lengthError, canSend } = useComposer({
    conversation,
    onWindowClosed: () => openSheet('templates'),
  });
  const { insertText, deleteBackward, replaceText, inputProps } = useCursor(text, setText);
  const emojiPanel = useEmojiPanel(inputRef);

  return (
    <>
      {emojiPanel.isSearching ? (
        <View style={styles.spacer} />
      ) : (
        <ComposerTools text={text} onChangeText={replaceText} openSheet={openSheet} />
      )}
      <InlineError message={lengthError} style={styles.error} />
      <View style={styles.line}>
        <IconButton
          label="Attach"
          icon={Plus}
          variant="muted"
          disabled={!isOnline}
          onPress={() => openSheet('attach')}
        />
        <View style={styles.frame}>
          <Input
            ref={inputRef}
            label="Message"
            placeholder={isOnline ? 'Message' : "You're offline"}
            multiline
            readOnly={!isOnline}
            aria-disabled={!isOnline}
            onFocus={emojiPanel.closePanel}
            style={[
              styles.input,
              isNarrow && emojiPanel.isSearching && styles.shortInput,
              !isOnline && styles.disabled,
            ]}
            {...inputProps}
          />
          <IconButton
            label={emojiPanel.isOpen ? 'Keyboard' : 'Emoji'}
            icon={emojiPanel.isOpen ? KeyboardIcon : Smile}
            color="textMuted"
            disabled={!isOnline}
            onPress={emojiPanel.togglePanel}
            style={styles.emoji}
          />
        </View>
        <IconButton label="Send" icon={ArrowUp} variant="primary" disabled={!canSend} onPress={sendText} />
      </View>
      {emojiPanel.isOpen && (
        <EmojiPanel panel={emojiPanel} onInsert={insertText} onBackspace={deleteBackward} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  spacer: { height: 8 },
  error: { paddingHorizontal: 12, paddingBottom: 8 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, paddingHorizontal: 12 },
  frame: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  disabled: { opacity: DISABLED_OPACITY },
  input: { maxHeight: 132, paddingLeft: 14, paddingTop: 10, paddingBottom: 10 },
  // On a small phone, leaves room for the emoji search and its keyboard.
  shortInput: { maxHeight: 64 },
  emoji: { alignSelf: 'flex-end', marginVertical: -1 },
}));
