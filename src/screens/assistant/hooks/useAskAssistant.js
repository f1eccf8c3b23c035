import { useState } from 'react';

import { useAskAssistantMutation, useResumeAssistantMutation } from '../../../api/assistantApi';
import { getErrorMessage } from '../../../api/errorMessages';
import { useServices } from '../../../services/ServicesContext';

const ERROR_MESSAGES = {
  assistant_paused: 'Someone has just paused the assistant.',
  assistant_busy: 'The assistant is already writing a reply.',
};

export function useAskAssistant({ conversationId, isPaused, onAsked }) {
  const { createId } = useServices();
  // One id for every try, so that asking again after a lost response gets one reply.
  const [id] = useState(createId);
  const [resumeAssistant] = useResumeAssistantMutation();
  const [askAssistant] = useAskAssistantMutation();
  const [errorMessage, setErrorMessage] = useState(null);

  async function submitRequest({ instruction }) {
    setErrorMessage(null);
    try {
      if (isPaused) await resumeAssistant(conversationId).unwrap();
      await askAssistant({ conversationId, id, instruction }).unwrap();
      onAsked();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, ERROR_MESSAGES));
    }
  }

  return { submitRequest, errorMessage };
}
