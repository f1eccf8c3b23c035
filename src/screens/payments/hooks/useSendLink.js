import { useEffect, useRef } from 'react';

import { getErrorMessage, isRetryable } from '../../../api/errorMessages';
import { useSendPaymentLinkMutation } from '../../../api/paymentsApi';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesContext';
import { playActionHaptic } from '../../../utils/haptics';

const SAFE_RETRY_MESSAGE = "Foyer couldn't confirm that the link went out. Retry won't send it twice.";
const CHECK_FIRST_MESSAGE =
  "Your last link wasn't confirmed. Check the conversation before you send another.";

/** What identifies a link in a request: the class, or the custom amount and description. */
function getTermsKey({ classId, amountMinor, description }) {
  return classId ?? `${amountMinor}:${description}`;
}

function describeError(error, isSameTerms) {
  if (error.status === 0) return isSameTerms ? SAFE_RETRY_MESSAGE : CHECK_FIRST_MESSAGE;
  return getErrorMessage(error, {
    gateway_unavailable: "The payment service isn't answering, so nothing was sent.",
    gateway_rejected: `The payment service refused this link: ${error.message}`,
    not_found: 'This class or contact no longer exists.',
  });
}

/** Sends a link for `terms`. Sending the same terms again reuses the id, so it makes one payment. */
export function useSendLink({ contactId, terms, onSent }) {
  const { createId } = useServices();
  const showToast = useToast();
  const [sendPaymentLink, { isLoading, error, originalArgs }] = useSendPaymentLinkMutation();
  const idsByTermsRef = useRef(new Map());
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function sendLink() {
    const termsKey = getTermsKey(terms);
    const id = idsByTermsRef.current.get(termsKey) ?? createId();
    idsByTermsRef.current.set(termsKey, id);

    playActionHaptic();
    const { classId } = terms;
    const result = await sendPaymentLink({ id, contactId, ...(classId ? { classId } : terms) });
    // The gateway would repeat its rejection for the same id.
    if (result.error?.code === 'gateway_rejected') idsByTermsRef.current.delete(termsKey);
    if (isMountedRef.current && !result.error) onSent();
    if (!isMountedRef.current && result.error) showToast({ message: CHECK_FIRST_MESSAGE });
  }

  const isSameTerms = Boolean(error && terms) && getTermsKey(originalArgs) === getTermsKey(terms);
  return {
    sendLink,
    isSending: isLoading,
    errorMessage: error && describeError(error, isSameTerms),
    canRetry: isSameTerms && isRetryable(error),
    isRefusedByWindow: error?.code === 'window_closed',
  };
}
