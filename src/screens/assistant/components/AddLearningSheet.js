import { Sheet } from '../../../components/Sheet';
import { useSaveLearning } from '../hooks/useSaveLearning';
import { LearningForm } from './LearningForm';

function AddLearningForm({ onSaved }) {
  const saveLearning = useSaveLearning();
  return (
    <LearningForm submitLabel="Save for review" onSubmit={(values) => saveLearning(values).then(onSaved)} />
  );
}

/** Teaches a fact outside any conversation. */
export function AddLearningSheet({ isOpen, onSaved, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Teach the assistant" onClose={onClose}>
      <AddLearningForm onSaved={onSaved} />
    </Sheet>
  );
}
