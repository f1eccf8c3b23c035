import { Sheet } from '../../../components/Sheet';
import { useQuestion } from '../hooks/useQuestion';
import { AnswerQuote } from './AnswerQuote';
import { NewLearningForm } from './NewLearningForm';

export function CorrectAnswerSheet({ isOpen, conversation, message, onClose }) {
  const question = useQuestion(conversation.id, message.id);
  return (
    <Sheet isOpen={isOpen} title="Correct answer" onClose={onClose}>
      <NewLearningForm
        key={message.id}
        conversation={conversation}
        sourceMessageId={message.id}
        question={question}
        context={<AnswerQuote label="The assistant said" text={message.body} tone="assistant" />}
        onClose={onClose}
      />
    </Sheet>
  );
}
