import { useLayoutEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 220;

/** Fades a view in from `offsetY` whenever `trigger` changes to a truthy value. It honours reduced motion. */
export function useEntranceStyle({ trigger, offsetY }) {
  const progress = useSharedValue(trigger ? 0 : 1);
  useLayoutEffect(() => {
    progress.set(trigger ? 0 : 1);
    if (trigger) progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [trigger, progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
}
