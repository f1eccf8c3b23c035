import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { createThemedStyles, radius, SHEET_PADDING } from '../../../theme';
import { FileCard, getFileCardProps } from './FileCard';

// Leaves room for the caption and the button above the keyboard.
const WINDOW_HEIGHT_RATIO = 0.3;

function VideoPreview({ uri, style }) {
  const player = useVideoPlayer(uri);
  // Android's default surface ignores the sheet's clipping and animation.
  return <VideoView player={player} surfaceType="textureView" contentFit="contain" style={style} />;
}

/** The frame has the photo's own proportions, so its corners are rounded and no bars show. */
function PhotoPreview({ attachment: { uri, width, height }, maxHeight }) {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().width - 2 * SHEET_PADDING;
  const size = fitContainer(width / height, { width: maxWidth, height: maxHeight });
  return (
    <View style={[styles.frame, styles.photo, size]}>
      <Image
        accessibilityLabel="Photo to send"
        source={uri}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function AttachmentPreview({ attachment }) {
  const styles = useStyles();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const { kind, uri } = attachment;
  if (kind === 'document') return <FileCard {...getFileCardProps(attachment)} style={styles.frame} />;
  if (kind === 'image') return <PhotoPreview attachment={attachment} maxHeight={height} />;
  return (
    <View style={styles.frame}>
      <VideoPreview uri={uri} style={{ width: '100%', height }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.input, backgroundColor: colors.surfaceMuted },
  photo: { alignSelf: 'center' },
}));
