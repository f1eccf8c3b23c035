import { useEffect, useRef } from 'react';

import { getErrorMessage, isRetryable } from '../../../api/errorMessages';
import { useSendPaymentLinkMutation } from '../../../api/paymentsApi';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesContext';
import { playActionHaptic } from '../../../utils/haptics';

const UNCONFIRMED_MESSAGE = "Foyer couldn't confirm that the link went out. Retry won't send it twice.";

function describeError(error) {
  return getErrorMessage(error, {
    network_error: UNCONFIRMED_MESSAGE,
    timeout: UNCONFIRMED_MESSAGE,
    gateway_unavailable: "The payment service isn't answering, so nothing was sent.",
    gateway_rejected: `The payment service refused this link: ${error.message}`,
    not_found: 'This class or contact no longer exists.',
  });
}

/** Sends a link. Repeating the same terms after an uncertain outcome reuses the id, so it makes one payment. */
export function useSendLink(contactId, onSent) {
  const { createId } = useServices();
  const showToast = useToast();
  const [sendPaymentLink, { isLoading, error }] = useSendPaymentLinkMutation();
  const idsByTermsRef = useRef(new Map());
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function sendLink({ classId, ...customTerms }) {
    const request = classId ? { contactId, classId } : { contactId, ...customTerms };
    const termsKey = JSON.stringify(request);
    const idsByTerms = idsByTermsRef.current;
    if (!idsByTerms.has(termsKey)) idsByTerms.set(termsKey, createId());

    playActionHaptic();
    const result = await sendPaymentLink({ ...request, id: idsByTerms.get(termsKey) });
    // The gateway would repeat its rejection for the same id.
    if (result.error?.code === 'gateway_rejected') idsByTerms.delete(termsKey);
    if (isMountedRef.current && !result.error) onSent();
    if (!isMountedRef.current && result.error)
      showToast({
        message: "The payment link wasn't confirmed. Check the conversation before you send another.",
      });
  }

  return {
    sendLink,
    isSending: isLoading,
    errorMessage: error && describeError(error),
    canRetry: Boolean(error) && isRetryable(error),
    isRefusedByWindow: error?.code === 'window_closed',
  };
}
