import { View } from 'react-native';

import { createThemedStyles, radius } from '../../../theme';

export function ProgressBar({ label, percent }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.remainder} />
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const bar = { height: 4, borderRadius: radius.pill, backgroundColor: colors.primary };
  return {
    track: { height: bar.height },
    remainder: { ...bar, position: 'absolute', width: '100%', opacity: 0.2 },
    fill: bar,
  };
});
