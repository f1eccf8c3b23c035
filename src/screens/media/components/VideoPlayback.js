import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '../../../components/Spinner';

/** Plays the video with the system's controls, as soon as it has loaded. */
export function VideoPlayback({ url, onError }) {
  const player = useVideoPlayer(url);
  const [hasStarted, setHasStarted] = useState(false);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    if (status === 'readyToPlay' && !hasStarted) {
      setHasStarted(true);
      player.play();
    }
  });

  return (
    <View style={styles.container}>
      <VideoView player={player} contentFit="contain" style={styles.video} />
      {!hasStarted && <Spinner color="onMedia" size="large" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
