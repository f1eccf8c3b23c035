import { useSelector } from 'react-redux';

import {
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
  useResendInvitationMutation,
} from '../../../api/teamApi';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { selectMemberId } from '../../../store/session/selectors';
import { TEAM_ERROR_MESSAGES } from '../errorMessages';

const SELF_DEMOTION_CONFIRMATION = {
  title: 'Become an agent?',
  message: 'Only another admin can make you an admin again.',
  confirmLabel: 'Become an agent',
};

function describeRemoval({ name, email, status }, isSelf) {
  if (status === 'invited') {
    return {
      label: 'Revoke invitation',
      confirmation: {
        title: 'Revoke this invitation?',
        message: `${email} won't be able to join.`,
        confirmLabel: 'Revoke',
      },
      result: 'Invitation revoked',
    };
  }
  if (isSelf) {
    const message =
      "You're signed out, and your conversations become unassigned. Coming back takes a new invitation.";
    return {
      label: 'Leave studio',
      confirmation: { title: 'Leave this studio?', message, confirmLabel: 'Leave' },
      result: 'You left the studio',
    };
  }
  const message =
    'They lose access right away, and their conversations become unassigned. Their replies and notes stay.';
  return {
    label: 'Remove from team',
    confirmation: { title: `Remove ${name}?`, message, confirmLabel: 'Remove' },
    result: `${name} was removed`,
  };
}

/** `onDone` fires after an action has succeeded. */
export function useMemberActions(member, onDone) {
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const isSelf = useSelector(selectMemberId) === member.id;
  const [requestRole, roleRequest] = useChangeMemberRoleMutation();
  const [requestResend, resendRequest] = useResendInvitationMutation();
  const [requestRemoval, removalRequest] = useRemoveMemberMutation();
  const removal = describeRemoval(member, isSelf);

  async function runAction(sendRequest, toast) {
    const { error } = await sendRequest();
    if (error) {
      showError(error, { messages: TEAM_ERROR_MESSAGES, onRetry: () => runAction(sendRequest, toast) });
      return;
    }
    showToast(toast);
    onDone();
  }

  function saveRole(role, toastAction) {
    const message = `${member.name} is now an ${role}`;
    return runAction(() => requestRole({ memberId: member.id, role }), { message, ...toastAction });
  }

  async function changeRole(role) {
    if (!isSelf) saveRole(role, { actionLabel: 'Undo', onAction: () => saveRole(member.role) });
    else if (await confirm(SELF_DEMOTION_CONFIRMATION)) saveRole(role);
  }

  function resendInvitation() {
    runAction(() => requestResend(member.id), { message: `Invitation sent to ${member.email}` });
  }

  async function removeMember() {
    if (await confirm(removal.confirmation))
      runAction(() => requestRemoval(member.id), { message: removal.result });
  }

  return {
    role: roleRequest.isLoading ? roleRequest.originalArgs.role : member.role,
    removalLabel: removal.label,
    isChangingRole: roleRequest.isLoading,
    isResending: resendRequest.isLoading,
    isRemoving: removalRequest.isLoading,
    changeRole,
    resendInvitation,
    removeMember,
  };
}
