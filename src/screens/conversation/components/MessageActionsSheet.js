import Copy from 'lucide-react-native/icons/copy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles, radius } from '../../../theme';
import { formatTime } from '../../../utils/dates';
import { useCopyText } from '../hooks/useCopyText';

function MessageExcerpt({ message }) {
  const styles = useStyles();
  return (
    <View style={styles.excerpt}>
      <Text variant="secondary" numberOfLines={3}>
        {message.body}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatTime(message.createdAt)}
      </Text>
    </View>
  );
}

export function MessageActionsSheet({ isOpen, message, openSheet, onClose }) {
  const copyText = useCopyText();
  const isOnline = useIsOnline();

  function copyMessage() {
    onClose();
    copyText(message.body);
  }

  return (
    <Sheet isOpen={isOpen} title="Message" onClose={onClose}>
      <MessageExcerpt message={message} />
      {message.senderType === 'assistant' && (
        <SheetRow
          label="Correct answer"
          icon={Pencil}
          tone="assistant"
          disabled={!isOnline}
          onPress={() => openSheet('correctAnswer', { message })}
        />
      )}
      {message.senderType === 'contact' && (
        <SheetRow
          label="Teach the answer"
          icon={Lightbulb}
          tone="assistant"
          disabled={!isOnline}
          onPress={() => openSheet('teach', { message })}
        />
      )}
      <SheetRow label="Copy text" icon={Copy} onPress={copyMessage} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  excerpt: {
    gap: 2,
    marginBottom: 8,
    padding: 12,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
