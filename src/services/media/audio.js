import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const UPDATE_INTERVAL_MS = 250;

let activePlayer = null;

/**
 * Plays `url`, pausing any other voice note, and returns `{play, pause, release}`.
 * `onStatus` receives expo-audio's AudioStatus, whose `error` is set when the phone cannot decode the file.
 */
export function startAudio(url, onStatus) {
  const player = createAudioPlayer(url, { updateInterval: UPDATE_INTERVAL_MS });
  let hasStarted = false;

  function play() {
    if (activePlayer !== player) activePlayer?.pause();
    activePlayer = player;
    player.play();
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.isLoaded && !hasStarted) {
      hasStarted = true;
      play();
    }
    onStatus(status);
  });
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });

  function release() {
    if (activePlayer === player) activePlayer = null;
    subscription.remove();
    player.pause();
    player.release();
  }

  return { play, pause: () => player.pause(), release };
}
