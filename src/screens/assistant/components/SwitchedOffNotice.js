import Power from 'lucide-react-native/icons/power';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../../components/EmptyState';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectIsAdmin } from '../../../store/directory/selectors';
import { useAssistantSwitch } from '../hooks/useAssistantSwitch';

export function SwitchedOffNotice() {
  const isAdmin = useSelector(selectIsAdmin);
  const isOnline = useIsOnline();
  const { setIsEnabled, isSaving } = useAssistantSwitch();
  return (
    <EmptyState
      icon={Power}
      tone="warning"
      title="Off for the whole studio"
      message={
        isAdmin
          ? "The assistant isn't replying in any conversation."
          : 'An admin can switch it on in Settings.'
      }
      actionLabel="Switch on for the studio"
      onAction={isAdmin ? () => setIsEnabled(true) : undefined}
      isActionDisabled={!isOnline || isSaving}
    />
  );
}
