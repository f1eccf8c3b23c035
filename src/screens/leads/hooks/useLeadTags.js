import { useSelector } from 'react-redux';

import { selectConversation } from '../../../store/conversations/selectors';
import { selectTagsById } from '../../../store/directory/selectors';

/** The tags of the lead's conversation. Every change of tags reaches the store, so its entity comes first. */
export function useLeadTags(lead) {
  const tagsById = useSelector(selectTagsById);
  const tagIds = useSelector((state) => (selectConversation(state, lead.conversationId) ?? lead).tagIds);
  return tagIds.map((id) => tagsById[id]).filter(Boolean);
}
