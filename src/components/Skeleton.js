import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';

import { SCREEN_PADDING, useTheme } from '../theme';

const Shimmer = createShimmerPlaceholder(LinearGradient);
const SHIMMER_TRAVEL = 320;

/** One shimmering block. `width` is in points or a percentage. */
export function Skeleton({ width = '100%', height = 14, borderRadius = height / 2, style }) {
  const { colors } = useTheme();
  return (
    <Shimmer
      // An interaction handle would block every list that waits for InteractionManager.
      isInteraction={false}
      stopAutoRun={useReducedMotion()}
      shimmerColors={[colors.border, colors.surfaceMuted, colors.border]}
      width={SHIMMER_TRAVEL}
      style={[{ width, height, borderRadius }, style]}
    />
  );
}

/** Announces a group of Skeleton blocks as one loading indicator. */
export function SkeletonGroup({ label, ...props }) {
  return <View accessible role="progressbar" aria-label={label} {...props} />;
}

/** Rows of an avatar and two lines. `avatarSize` 0 leaves the avatar out. */
export function SkeletonRows({ label, rowCount = 8, avatarSize = 52 }) {
  return (
    <SkeletonGroup label={label} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {avatarSize > 0 && <Skeleton width={avatarSize} height={avatarSize} />}
          <View style={styles.lines}>
            <Skeleton width={`${35 + ((index * 13) % 25)}%`} />
            <Skeleton width={`${60 + ((index * 17) % 35)}%`} height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  rows: { overflow: 'hidden', flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
  },
  lines: { flex: 1, gap: 10 },
});
