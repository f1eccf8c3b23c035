import { useState } from 'react';

import { useCreateLearningMutation } from '../../../api/learningsApi';
import { useServices } from '../../../services/ServicesContext';

/** Returns `saveLearning({question, answer})`. Every try has the same id, so a retry saves one learning. */
export function useSaveLearning(sourceMessageId) {
  const { createId } = useServices();
  const [id] = useState(createId);
  const [createLearning] = useCreateLearningMutation();
  return ({ question, answer }) => createLearning({ id, sourceMessageId, question, answer }).unwrap();
}
