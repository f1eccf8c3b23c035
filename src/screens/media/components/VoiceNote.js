import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MIN_TARGET_SIZE } from '../../../theme';
import { formatPlaybackTime } from '../fileLabels';
import { useShareMedia } from '../hooks/useShareMedia';
import { useVoiceNote } from '../hooks/useVoiceNote';
import { FileCard } from './FileCard';
import { ProgressBar } from './ProgressBar';

function UnplayableVoiceNote({ media, ...props }) {
  const { shareMedia, isSharing } = useShareMedia(media);
  return (
    <FileCard
      icon={Mic}
      tone="primary"
      title="Voice note"
      detail="This phone can't play it here. Open it in another app"
      label="Open voice note in another app"
      trailing={<Icon icon={Share} size={18} color="primary" />}
      isBusy={isSharing}
      onPress={shareMedia}
      {...props}
    />
  );
}

export function VoiceNote({ message: { media }, cardStyle, onLongPress }) {
  const isOnline = useIsOnline();
  const { phase, currentTime, duration, togglePlayback } = useVoiceNote(media.id);
  if (phase === 'unplayable')
    return <UnplayableVoiceNote media={media} style={cardStyle} onLongPress={onLongPress} />;

  const isPlaying = phase === 'playing';
  return (
    <View style={styles.row}>
      {phase === 'loading' ? (
        <Spinner style={styles.spinner} />
      ) : (
        <IconButton
          label={isPlaying ? 'Pause voice note' : 'Play voice note'}
          icon={isPlaying ? Pause : Play}
          variant="primary"
          size={20}
          disabled={!isOnline && phase === 'idle'}
          onPress={togglePlayback}
          onLongPress={onLongPress}
        />
      )}
      <View style={styles.details}>
        <View style={styles.labels}>
          <Text variant="secondary" weight="semibold">
            Voice note
          </Text>
          {duration > 0 && (
            <Text variant="caption" color="textSecondary">
              {`${formatPlaybackTime(currentTime)} / ${formatPlaybackTime(duration)}`}
            </Text>
          )}
        </View>
        <ProgressBar
          label="Playback position"
          percent={duration > 0 ? Math.round((100 * currentTime) / duration) : 0}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 4 },
  spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  details: { flex: 1, gap: 7, paddingRight: 3 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
