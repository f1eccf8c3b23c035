import { useMoveLeadMutation } from '../../../api/leadsApi';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { playActionHaptic } from '../../../utils/haptics';
import { STAGES } from '../stages';

/** Returns `moveLead(lead, stage)`, which shows the move at once and offers Undo, or Retry after a failure. */
export function useMoveLead() {
  const [requestMove] = useMoveLeadMutation();
  const showToast = useToast();
  const showError = useErrorToast();

  async function sendMove(lead, stage) {
    const { error } = await requestMove({ lead, stage });
    if (error) showError(error, { onRetry: () => sendMove(lead, stage) });
  }

  return function moveLead(lead, stage) {
    if (stage === lead.stage) return;
    playActionHaptic();
    sendMove(lead, stage);
    showToast({
      message: `Moved to ${STAGES[stage].label}`,
      actionLabel: 'Undo',
      onAction: () => sendMove({ ...lead, stage }, lead.stage),
    });
  };
}
