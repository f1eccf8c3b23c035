import { useNavigation } from '@react-navigation/native';

import { useDeleteContactMutation, useUpdateContactMutation } from '../../../api/contactsApi';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { getDisplayName } from '../contactText';

const HAS_PAYMENTS_REASON = "A contact with payments can't be deleted, so that your records stay complete.";

/** Archive and restore with Undo, and delete after a confirmation. */
export function useContactRemoval(contact) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const [updateContact, { isLoading: isArchiving }] = useUpdateContactMutation();
  const [deleteContact, { isLoading: isDeleting }] = useDeleteContactMutation();

  async function setArchived(archived, { canUndo = true } = {}) {
    const { error } = await updateContact({ id: contact.id, archived });
    if (error) return showError(error, { onRetry: () => setArchived(archived, { canUndo }) });
    showToast({
      message: archived ? 'Contact archived' : 'Contact restored',
      actionLabel: 'Undo',
      onAction: canUndo ? () => setArchived(!archived, { canUndo: false }) : undefined,
    });
  }

  async function explainRefusal() {
    if (contact.archived) return showToast({ message: HAS_PAYMENTS_REASON });
    const shouldArchive = await confirm({
      title: 'Archive instead?',
      message: HAS_PAYMENTS_REASON,
      confirmLabel: 'Archive',
      isDestructive: false,
    });
    if (shouldArchive) setArchived(true);
  }

  async function sendDeletion() {
    const { error } = await deleteContact(contact.id);
    if (error?.code === 'contact_has_payments') return explainRefusal();
    if (error && error.status !== 404) return showError(error, { onRetry: sendDeletion });
    // The screen below may be the deleted conversation.
    if (navigation.isFocused()) navigation.popToTop();
    showToast({ message: 'Contact deleted' });
  }

  async function requestDeletion() {
    if (contact.hasPayments) return explainRefusal();
    const isConfirmed = await confirm({
      title: `Delete ${getDisplayName(contact)}?`,
      message: "Their conversation, notes and files are deleted for the whole team. This can't be undone.",
      confirmLabel: 'Delete',
    });
    if (isConfirmed) sendDeletion();
  }

  return { setArchived, requestDeletion, isArchiving, isDeleting };
}
