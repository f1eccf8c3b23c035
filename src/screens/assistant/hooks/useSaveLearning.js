import { useCreateLearningMutation } from '../../../api/learningsApi';
import { useRequestId } from '../../../hooks/useRequestId';

/** Returns `saveLearning({question, answer})`, which resolves to the pending learning. */
export function useSaveLearning(sourceMessageId) {
  const getRequestId = useRequestId();
  const [createLearning] = useCreateLearningMutation();
  return (values) => createLearning({ id: getRequestId(values), sourceMessageId, ...values }).unwrap();
}
