import Copy from 'lucide-react-native/icons/copy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';

import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCopyText } from '../hooks/useCopyText';

export function MessageActionsSheet({ isOpen, message, openSheet, onClose }) {
  const copyText = useCopyText();
  const isOnline = useIsOnline();

  function copyMessage() {
    onClose();
    copyText(message.body);
  }

  return (
    <Sheet isOpen={isOpen} title="Message" onClose={onClose}>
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
