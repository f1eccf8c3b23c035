import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { selectMemberId } from '../../../store/session/selectors';

export const AVATAR_SIZE = 40;

export function MemberAvatar({ member: { id, name, status } }) {
  const ownTone = useSelector(selectMemberId) === id ? 'primary' : undefined;
  return <Avatar name={name} size={AVATAR_SIZE} tone={status === 'invited' ? 'neutral' : ownTone} />;
}
