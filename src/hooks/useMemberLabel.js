import { useSelector } from 'react-redux';

import { selectMembersById } from '../store/directory/selectors';
import { selectMemberId } from '../store/session/selectors';
import { getFirstName } from '../utils/names';

/** "You", or the teammate's first name. Null when `memberId` is null. */
export function useMemberLabel(memberId) {
  return useSelector((state) => {
    if (!memberId) return null;
    if (memberId === selectMemberId(state)) return 'You';
    return getFirstName(selectMembersById(state)[memberId]?.name ?? 'Teammate');
  });
}
