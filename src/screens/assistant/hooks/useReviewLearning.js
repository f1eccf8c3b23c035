import { useReviewLearningMutation } from '../../../api/learningsApi';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';

const ACTIONS_BY_STATUS = { pending: 'reopen', approved: 'approve', rejected: 'reject' };

function describeReview(previousStatus, status) {
  if (status === 'rejected') return previousStatus === 'approved' ? 'Withdrawn' : 'Rejected';
  return previousStatus === 'approved' ? 'Saved' : 'Approved and in use';
}

/**
 * Returns `saveReview(learning, status, changes?)`, which rejects on failure, and `setStatus(learning, status)`,
 * which shows a failure in a toast. Both offer Undo.
 */
export function useReviewLearning() {
  const [reviewLearning] = useReviewLearningMutation();
  const showToast = useToast();
  const showError = useErrorToast();

  function requestStatus(learning, status, changes) {
    return reviewLearning({ learning, action: ACTIONS_BY_STATUS[status], changes }).unwrap();
  }

  async function runWithRetry(sendRequest) {
    try {
      await sendRequest();
    } catch (error) {
      showError(error, { onRetry: () => runWithRetry(sendRequest) });
    }
  }

  async function saveReview(learning, status, changes) {
    const reviewed = await requestStatus(learning, status, changes);
    const { question, answer } = learning;
    const undoReview = () =>
      requestStatus(reviewed, learning.status, { question, answer, keepCorrected: true });
    showToast({
      message: describeReview(learning.status, status),
      actionLabel: 'Undo',
      onAction: () => runWithRetry(undoReview),
    });
  }

  return { saveReview, setStatus: (learning, status) => runWithRetry(() => saveReview(learning, status)) };
}
