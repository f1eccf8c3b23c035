import { Sheet } from '../../../components/Sheet';
import { useAttachmentPicker } from '../hooks/useAttachmentPicker';
import { AttachmentPreview } from './AttachmentPreview';
import { AttachmentSources } from './AttachmentSources';

function AttachSteps({ conversation, onSent }) {
  const { attachment, ...picker } = useAttachmentPicker();
  if (!attachment) return <AttachmentSources {...picker} />;
  return <AttachmentPreview conversationId={conversation.id} attachment={attachment} onSent={onSent} />;
}

export function AttachSheet({ isOpen, conversation, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Attach" onClose={onClose}>
      <AttachSteps conversation={conversation} onSent={onClose} />
    </Sheet>
  );
}
