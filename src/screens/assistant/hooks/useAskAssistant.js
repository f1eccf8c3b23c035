import { useAskAssistantMutation, useResumeAssistantMutation } from '../../../api/assistantApi';
import { useRequestId } from '../../../hooks/useRequestId';

/** Returns `requestReply(instruction)`, which resumes the assistant first if `isPaused`. It rejects with an ApiError. */
export function useAskAssistant({ conversationId, isPaused }) {
  const getRequestId = useRequestId();
  const [resumeAssistant] = useResumeAssistantMutation();
  const [askAssistant] = useAskAssistantMutation();

  return async function requestReply(instruction) {
    if (isPaused) await resumeAssistant(conversationId).unwrap();
    await askAssistant({ conversationId, id: getRequestId(instruction), instruction }).unwrap();
  };
}
