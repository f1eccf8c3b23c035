import { useCreateLearningMutation } from '../../../api/learningsApi';
import { useSaveItem } from '../../../hooks/useSaveItem';

/** Returns `saveLearning({question, answer})`, which resolves to the pending learning. */
export function useSaveLearning(sourceMessageId) {
  const createLearning = useSaveItem(useCreateLearningMutation());
  return (values) => createLearning({ sourceMessageId, ...values });
}
