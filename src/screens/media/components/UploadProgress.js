import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { selectUploadPercent } from '../../../store/uploads/selectors';
import { uploadEnded } from '../../../store/uploads/slice';
import { formatFileSize } from '../fileLabels';
import { ProgressBar } from './ProgressBar';

/** Renders nothing unless the message's file is being uploaded. */
export function UploadProgress({ messageId, sizeBytes }) {
  const dispatch = useDispatch();
  const percent = useSelector((state) => selectUploadPercent(state, messageId));
  if (percent === undefined) return null;
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text
          variant="caption"
          color="textSecondary"
        >{`Sending · ${percent}% of ${formatFileSize(sizeBytes)}`}</Text>
        <ProgressBar label="Upload progress" percent={percent} />
      </View>
      <IconButton
        label="Cancel upload"
        icon={X}
        size={20}
        color="textSecondary"
        onPress={() => dispatch(uploadEnded(messageId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 7 },
  progress: { flex: 1, gap: 5 },
});
