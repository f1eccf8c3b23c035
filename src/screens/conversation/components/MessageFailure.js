import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFailedMessage } from '../hooks/useFailedMessage';

// For failures that have no text from the provider.
const FAILURE_REASONS = {
  network_error: 'No connection',
  timeout: 'No connection',
  gateway_unavailable: "The channel didn't answer",
  window_closed: 'The reply window has closed',
  body_too_long: 'The message is too long',
  too_large: 'The file is too large',
  body_too_large: 'The file is too large',
  upload_stalled: 'The upload stalled',
  canceled: 'The upload was cancelled',
  unsupported_format: "That kind of file can't be sent",
  template_not_approved: 'The template is no longer approved',
  file_missing: 'The file is no longer on this phone',
};

export function MessageFailure({ message, onWindowClosed }) {
  const isOnline = useIsOnline();
  const { isRetrying, retryMessage, discardMessage } = useFailedMessage(message, onWindowClosed);
  const reason = message.errorText || FAILURE_REASONS[message.errorCode];

  return (
    <View style={styles.failure}>
      <Text role="alert" variant="caption" color="error" align="right" style={styles.reason}>
        {reason ? `Not sent: ${reason}` : 'Not sent'}
      </Text>
      <Button
        label="Retry"
        icon={RotateCw}
        variant="text"
        size="small"
        isLoading={isRetrying}
        disabled={!isOnline}
        onPress={retryMessage}
      />
      {message.isUnsent && (
        <IconButton
          label="Discard message"
          icon={Trash}
          size={18}
          color="textSecondary"
          onPress={discardMessage}
          style={styles.discard}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -4,
    marginBottom: -8,
  },
  discard: { marginLeft: -6, marginRight: -8 },
  reason: { flexShrink: 1 },
});
