import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { postUnsentMessage } from '../../../store/drafts/thunks';
import { retryFailedMessage } from '../../../store/messages/thunks';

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
  const dispatch = useDispatch();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const [isRetrying, setIsRetrying] = useState(false);
  const reason = message.errorText || FAILURE_REASONS[message.errorCode];

  async function retryMessage() {
    setIsRetrying(true);
    try {
      await dispatch(message.isUnsent ? postUnsentMessage(message.id) : retryFailedMessage(message.id));
    } catch (error) {
      showError(error);
      if (error.code === 'window_closed') onWindowClosed();
    }
    setIsRetrying(false);
  }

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
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -4,
    marginBottom: -8,
  },
  reason: { flexShrink: 1 },
});
