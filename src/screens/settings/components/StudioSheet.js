import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Sheet } from '../../../components/Sheet';
import { OptionRow } from '../../../components/SheetRow';
import { Spinner } from '../../../components/Spinner';
import { switchStudio } from '../../../store/session/thunks';
import { ROLES } from '../../team/roles';
import { useStudioSwitch } from '../hooks/useStudioSwitch';

export function StudioSheet({ isOpen, me, onClose }) {
  const { pendingStudioId, openStudio } = useStudioSwitch(switchStudio);
  return (
    <Sheet isOpen={isOpen} title="Switch studio" onClose={onClose}>
      <View role="radiogroup" aria-label="Studio">
        {me.memberships.map(({ studioId, studioName, role }) => (
          <OptionRow
            key={studioId}
            label={studioName}
            description={ROLES[role].label}
            leading={<Avatar name={studioName} size={40} />}
            trailing={studioId === pendingStudioId && <Spinner />}
            isChecked={studioId === me.studio.id}
            disabled={Boolean(pendingStudioId)}
            onPress={studioId === me.studio.id ? onClose : () => openStudio(studioId)}
          />
        ))}
      </View>
    </Sheet>
  );
}
