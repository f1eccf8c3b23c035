import Copy from 'lucide-react-native/icons/copy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useDispatch } from 'react-redux';

import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { unsentMessageRemoved } from '../../../store/drafts/slice';
import { useCopyText } from '../hooks/useCopyText';

export function MessageActionsSheet({ isOpen, message, openSheet, onClose }) {
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const isOnline = useIsOnline();

  function copyMessage() {
    onClose();
    copyText(message.body);
  }

  function discardMessage() {
    onClose();
    dispatch(unsentMessageRemoved(message.id));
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
      {message.senderType === 'contact' && message.body !== '' && (
        <SheetRow
          label="Teach the answer"
          icon={Lightbulb}
          tone="assistant"
          disabled={!isOnline}
          onPress={() => openSheet('teach', { message })}
        />
      )}
      <SheetRow label="Copy text" icon={Copy} disabled={!message.body} onPress={copyMessage} />
      {message.isUnsent && message.status === 'failed' && (
        <SheetRow
          label="Discard message"
          icon={Trash}
          tone="error"
          labelColor="error"
          onPress={discardMessage}
        />
      )}
    </Sheet>
  );
}
