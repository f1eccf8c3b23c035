import { useSelector } from 'react-redux';

import { selectConversation, selectServerEntities } from '../../../store/conversations/selectors';
import { selectTagsById } from '../../../store/directory/selectors';

/** Every change of tags reaches the store's entity. A copy from the offline cache can be older than `lead`. */
function selectTagIds(state, lead) {
  const isLive = lead.conversationId in selectServerEntities(state);
  return ((isLive && selectConversation(state, lead.conversationId)) || lead).tagIds;
}

export function useLeadTags(lead) {
  const tagsById = useSelector(selectTagsById);
  const tagIds = useSelector((state) => selectTagIds(state, lead));
  return tagIds.map((id) => tagsById[id]).filter(Boolean);
}
