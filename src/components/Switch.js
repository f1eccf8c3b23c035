import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, MIN_TARGET_SIZE, radius } from '../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

export function Switch({ label, value, onValueChange, disabled }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin keeps the 44-point target from making its row taller.
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', marginVertical: -4 },
  track: { width: 50, padding: 2, borderRadius: radius.pill, backgroundColor: colors.textMuted },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.onBrand },
}));
