import { StatusBar } from 'expo-status-bar';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useServerTime } from '../../hooks/useServerTime';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, SCREEN_PADDING } from '../../theme';
import { formatDay, formatTime } from '../../utils/dates';
import { VideoPlayback } from './components/VideoPlayback';
import { ViewerNotice } from './components/ViewerNotice';
import { ZoomablePhoto } from './components/ZoomablePhoto';
import { useRenewableUrl } from './hooks/useRenewableUrl';
import { useShareMedia } from './hooks/useShareMedia';

function ViewerContent({ media, onShare }) {
  const { url, loadCount, hasFailed, renewUrl, handleError, handleLoad } = useRenewableUrl(media, 'url');
  const isVideo = media.kind === 'video';
  if (hasFailed) {
    const title = isVideo ? "This video couldn't be played" : "This photo couldn't be loaded";
    return <ViewerNotice title={title} onRetry={renewUrl} onShare={onShare} />;
  }
  if (isVideo) return <VideoPlayback key={loadCount} url={url} onError={handleError} />;
  return <ZoomablePhoto key={loadCount} media={media} url={url} onLoad={handleLoad} onError={handleError} />;
}

export function MediaViewerScreen({ navigation, route }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { media, caption, createdAt } = route.params;
  const title = useServerTime((now) => `${formatDay(createdAt, now)}, ${formatTime(createdAt)}`);
  const { shareMedia, isSharing } = useShareMedia(media);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton label="Close" icon={X} color="onMedia" onPress={() => navigation.goBack()} />
        <Text
          role="heading"
          variant="headline"
          color="onMedia"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {isSharing ? (
          <Spinner label="Downloading" color="onMedia" style={styles.spinner} />
        ) : (
          <IconButton label="Share" icon={Share} color="onMedia" onPress={shareMedia} />
        )}
      </View>
      <ViewerContent media={media} onShare={shareMedia} />
      {Boolean(caption) && (
        <Text color="onMedia" align="center" numberOfLines={4} style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  title: { flex: 1 },
  spinner: { width: MIN_TARGET_SIZE },
  caption: { margin: SCREEN_PADDING },
}));
