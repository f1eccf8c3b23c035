import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

const MAX_SCALE = 5;
// Up to this many pixels a side, the image is decoded at full size so that it stays sharp when zoomed.
const MAX_DECODED_EDGE = 4096;

/** Pinch or double-tap to zoom. The cached thumbnail shows until the full image has loaded. */
export function ZoomablePhoto({ media, url, onLoad, onError }) {
  const [containerSize, setContainerSize] = useState(null);
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}>
      {containerSize && (
        <ResumableZoom maxScale={MAX_SCALE} extendGestures>
          <Image
            accessible
            accessibilityLabel="Full-size photo"
            source={{ uri: url, cacheKey: `${media.id}:file` }}
            placeholder={{ uri: media.thumbnailUrl, cacheKey: `${media.id}:thumbnail` }}
            placeholderContentFit="contain"
            contentFit="contain"
            allowDownscaling={Math.max(media.width, media.height) > MAX_DECODED_EDGE}
            onLoad={onLoad}
            onError={onError}
            style={fitContainer(media.width / media.height, containerSize)}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
