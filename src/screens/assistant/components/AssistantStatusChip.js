import Pause from 'lucide-react-native/icons/pause';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { useAssistantStatus } from '../hooks/useAssistantStatus';

export function AssistantStatusChip({ conversation, onPress }) {
  const { status, label } = useAssistantStatus(conversation);
  const isActive = status === 'active';
  return (
    <Chip
      label={label}
      accessibilityLabel={`Assistant: ${label}`}
      icon={isActive ? Sparkles : Pause}
      tone={isActive ? 'assistant' : 'warning'}
      size="small"
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
