import { useSelector } from 'react-redux';

import { RowCard } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { selectCachedRowsById } from '../../../store/cache/selectors';
import { selectConversation, selectServerEntities } from '../../../store/conversations/selectors';
import { PhoneRow } from './ContactDetails';
import { ContactProfile } from './ContactProfile';
import { ConversationButton } from './ConversationButton';

function selectContactConversation(state, contactId) {
  const rows = [selectServerEntities(state), selectCachedRowsById(state)].flatMap(Object.values);
  const row = rows.find((candidate) => candidate.contactId === contactId);
  return row && selectConversation(state, row.id);
}

/** Offline, the contact's name, tags and phone number, read from its cached conversation. */
export function CachedContact({ contactId }) {
  const conversation = useSelector((state) => selectContactConversation(state, contactId));
  if (!conversation) return <ErrorState />;
  const { id: conversationId, contactName: name, contactPhone: phone, tagIds } = conversation;
  return (
    <>
      <ContactProfile contact={{ name, phone, lead: { conversationId, tagIds } }} />
      <ConversationButton conversationId={conversationId} />
      <RowCard>
        <PhoneRow phone={phone} />
      </RowCard>
      <ErrorState isCompact offlineTitle="Details and payments" />
    </>
  );
}
