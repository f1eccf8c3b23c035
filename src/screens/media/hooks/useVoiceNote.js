import { useEffect, useRef, useState } from 'react';

import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../services/ServicesContext';
import { useFreshUrl } from './useFreshUrl';

const IDLE = { phase: 'idle', currentTime: 0, duration: 0 };

/** `phase` is 'idle', 'loading', 'playing', 'paused' or 'unplayable'. A player exists only from Play on. */
export function useVoiceNote(mediaId) {
  const services = useServices();
  const showError = useErrorToast();
  const getFreshUrl = useFreshUrl(mediaId);
  const [url, setUrl] = useState(null);
  const [playback, setPlayback] = useState(IDLE);
  const playerRef = useRef(null);

  useEffect(() => {
    if (!url) return undefined;
    let hasLoaded = false;
    let isEnded = false;
    const player = services.media.startAudio(url, (status) => {
      const { error, didJustFinish, isLoaded, playing, currentTime, duration } = status;
      if (isEnded) return;
      isEnded = Boolean(error) || didJustFinish;
      if (isEnded) {
        // An error after loading is a lost connection or an expired URL, so Play stays available.
        setPlayback({ phase: error && !hasLoaded ? 'unplayable' : 'idle', currentTime: 0, duration });
        setUrl(null);
      } else if (isLoaded) {
        hasLoaded = true;
        setPlayback({ phase: playing ? 'playing' : 'paused', currentTime, duration });
      }
    });
    playerRef.current = player;
    return player.release;
  }, [services, url]);

  async function loadAudio() {
    setPlayback({ ...playback, phase: 'loading' });
    try {
      setUrl(await getFreshUrl());
    } catch (error) {
      setPlayback(IDLE);
      showError(error, { onRetry: loadAudio });
    }
  }

  function togglePlayback() {
    if (playback.phase === 'idle') loadAudio();
    if (playback.phase === 'playing') playerRef.current.pause();
    if (playback.phase === 'paused') playerRef.current.play();
  }

  return { ...playback, togglePlayback };
}
