import { useSelector } from 'react-redux';

import { selectIsAdmin } from '../../../store/directory/selectors';
import { selectMemberId } from '../../../store/session/selectors';

/** Returns `canEdit(item)` for a tag or a quick reply: an admin edits all, and an agent their own. */
export function useCanEdit() {
  const isAdmin = useSelector(selectIsAdmin);
  const memberId = useSelector(selectMemberId);
  return ({ createdBy }) => isAdmin || createdBy === memberId;
}
