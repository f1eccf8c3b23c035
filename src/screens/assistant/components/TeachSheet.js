import { Sheet } from '../../../components/Sheet';
import { NewLearningForm } from './NewLearningForm';

/** The question starts as `question`, or as the text of the customer's `message`, or blank. */
export function TeachSheet({ isOpen, conversation, message, question = message?.body, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Teach the assistant" onClose={onClose}>
      <NewLearningForm
        conversation={conversation}
        sourceMessageId={message?.id}
        question={question}
        onClose={onClose}
      />
    </Sheet>
  );
}
