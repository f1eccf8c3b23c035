import { useState } from 'react';

import { Sheet } from '../../../components/Sheet';
import { OptionRow } from '../../../components/SheetRow';
import { useReviewLearning } from '../hooks/useReviewLearning';
import { LearningForm } from './LearningForm';

function EditLearningForm({ learning, onSaved }) {
  const { saveReview } = useReviewLearning();
  const [isReplacing, setIsReplacing] = useState(true);

  async function approveEdit(values) {
    await saveReview(learning, 'approved', { ...values, keepCorrected: !isReplacing });
    onSaved();
  }

  return (
    <LearningForm
      question={learning.question}
      answer={learning.answer}
      footer={
        learning.replacesQuestion && (
          <OptionRow
            role="checkbox"
            label="Replace the old answer"
            description={learning.replacesQuestion}
            isChecked={isReplacing}
            onPress={() => setIsReplacing(!isReplacing)}
          />
        )
      }
      submitLabel={learning.status === 'approved' ? 'Save' : 'Save and approve'}
      onSubmit={approveEdit}
    />
  );
}

export function EditLearningSheet({ isOpen, learning, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Edit learning" onClose={onClose}>
      {learning && <EditLearningForm key={learning.id} learning={learning} onSaved={onClose} />}
    </Sheet>
  );
}
