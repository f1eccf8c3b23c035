import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radius } from '../../../theme';
import { FileCard, getFileCardProps } from './FileCard';

// Leaves room for the caption and the button above the keyboard.
const WINDOW_HEIGHT_RATIO = 0.3;

function VideoPreview({ uri, style }) {
  const player = useVideoPlayer(uri);
  // Android's default surface ignores the sheet's clipping and animation.
  return <VideoView player={player} surfaceType="textureView" contentFit="contain" style={style} />;
}

export function AttachmentPreview({ attachment }) {
  const styles = useStyles();
  const size = { width: '100%', height: useWindowDimensions().height * WINDOW_HEIGHT_RATIO };
  const { kind, uri } = attachment;
  if (kind === 'document') return <FileCard {...getFileCardProps(attachment)} style={styles.frame} />;
  return (
    <View style={styles.frame}>
      {kind === 'video' ? (
        <VideoPreview uri={uri} style={size} />
      ) : (
        <Image
          accessibilityLabel="Photo to send"
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          style={size}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.input, backgroundColor: colors.surfaceMuted },
}));
