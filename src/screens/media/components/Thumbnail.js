import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, radius, useTheme } from '../../../theme';
import { formatFileSize } from '../fileLabels';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;
// The server does not decode videos, so their frame is fixed and nothing moves when the poster appears.
const VIDEO_ASPECT_RATIO = 4 / 3;

/** The image is cropped to a frame that is known before it loads. The other props go to expo-image. */
export function PhotoThumbnail({ width, height, ...imageProps }) {
  const styles = useStyles();
  const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Image accessibilityLabel="Photo" contentFit="cover" style={StyleSheet.absoluteFill} {...imageProps} />
    </View>
  );
}

export function VideoThumbnail({ messageId, uri, sizeBytes, onError }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { media } = useServices();
  const [posterUri, setPosterUri] = useState(null);
  const handleError = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (uri) media.loadVideoPoster(messageId, uri).then(setPosterUri, () => handleError());
  }, [media, messageId, uri]);

  return (
    <View style={[styles.frame, styles.video]}>
      {posterUri && (
        <Image
          accessibilityLabel="Video"
          source={posterUri}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.play}>
        <Icon icon={Play} size={22} color="onMedia" fill={colors.onMedia} />
      </View>
      <Text variant="caption" color="onMedia" style={styles.size}>
        {formatFileSize(sizeBytes)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.tile + 2,
    backgroundColor: colors.surfaceMuted,
  },
  video: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mediaBackground,
  },
  play: { padding: 15, borderRadius: radius.pill, backgroundColor: colors.mediaScrim },
  size: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: colors.mediaScrim,
  },
}));
