import { Sheet } from '../../../components/Sheet';
import { useAttachmentPicker } from '../hooks/useAttachmentPicker';
import { AttachmentForm } from './AttachmentForm';
import { AttachmentSources } from './AttachmentSources';

function AttachSteps({ conversation, onSent }) {
  const { attachment, isFromCamera, clearAttachment, ...picker } = useAttachmentPicker();
  if (!attachment) return <AttachmentSources {...picker} />;
  return (
    <AttachmentForm
      conversation={conversation}
      attachment={attachment}
      isFromCamera={isFromCamera}
      onSent={onSent}
      onBack={clearAttachment}
    />
  );
}

export function AttachSheet({ isOpen, conversation, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Attach" onClose={onClose}>
      <AttachSteps conversation={conversation} onSent={onClose} />
    </Sheet>
  );
}
