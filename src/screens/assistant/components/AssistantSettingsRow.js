import Bot from 'lucide-react-native/icons/bot';

import { ListRow } from '../../../components/ListRow';
import { Switch } from '../../../components/Switch';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAssistantSwitch } from '../hooks/useAssistantSwitch';

const LABEL = 'Assistant replies';

export function AssistantSettingsRow() {
  const isOnline = useIsOnline();
  const { isEnabled, isSaving, setIsEnabled } = useAssistantSwitch();
  return (
    <ListRow
      label={LABEL}
      description={isEnabled ? undefined : 'Paused in every conversation'}
      icon={Bot}
      tone="assistant"
      trailing={
        <Switch
          label={LABEL}
          value={isEnabled}
          disabled={!isOnline || isSaving}
          onValueChange={setIsEnabled}
        />
      }
    />
  );
}
