import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { Sheet } from '../../../components/Sheet';
import { OptionRow } from '../../../components/SheetRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectActiveMembers } from '../../../store/directory/selectors';
import { selectMemberId } from '../../../store/session/selectors';
import { getFirstName } from '../../../utils/names';
import { useTriageActions } from '../hooks/useTriageActions';

const AVATAR_SIZE = 36;

export function AssignSheet({ isOpen, conversations, onClose, onAssigned = onClose }) {
  const { setAssignee } = useTriageActions();
  const isOnline = useIsOnline();
  const memberId = useSelector(selectMemberId);
  const members = useSelector(selectActiveMembers);

  const options = [
    { id: memberId, label: 'Me', name: members.find(({ id }) => id === memberId)?.name, shortName: 'you' },
    ...members
      .filter(({ id }) => id !== memberId)
      .map(({ id, name }) => ({ id, label: name, name, shortName: getFirstName(name) })),
    { id: null, label: 'Nobody' },
  ];

  function chooseOption({ id, shortName }) {
    setAssignee(conversations, id, shortName);
    onAssigned();
  }

  return (
    <Sheet isOpen={isOpen} title="Assign to" onClose={onClose}>
      {options.map((option) => (
        <OptionRow
          key={option.id}
          label={option.label}
          leading={<Avatar name={option.name} size={AVATAR_SIZE} />}
          isChecked={
            conversations.length > 0 && conversations.every(({ assigneeId }) => assigneeId === option.id)
          }
          disabled={!isOnline}
          onPress={() => chooseOption(option)}
        />
      ))}
    </Sheet>
  );
}
