import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { radius, SCREEN_PADDING, useTheme } from '../../../theme';
import { formatQuantity } from '../../../utils/formatCount';
import { STAGES } from '../stages';

const BAR_HEIGHT = 10;

function FunnelBar({ counts }) {
  const { colors, tones } = useTheme();
  const segments = Object.entries(STAGES).filter(([stage]) => counts[stage] > 0);
  return (
    <View aria-hidden style={[styles.bar, segments.length === 0 && { backgroundColor: colors.surfaceMuted }]}>
      {segments.map(([stage, { tone }]) => (
        <View
          key={stage}
          style={[styles.segment, { flexGrow: counts[stage], backgroundColor: tones[tone].color }]}
        />
      ))}
    </View>
  );
}

/** The total, the conversion rate and each stage's share. Without `counts` it is a skeleton. */
export function FunnelCard({ counts }) {
  if (!counts) {
    return (
      <Card style={styles.card}>
        <SkeletonGroup label="Loading lead counts">
          <Skeleton width="30%" height={16} style={styles.skeletonTitle} />
          <Skeleton height={BAR_HEIGHT} />
        </SkeletonGroup>
      </Card>
    );
  }
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text variant="headline">{formatQuantity(total, 'lead')}</Text>
        {total > 0 && (
          <Text variant="secondary" color="textSecondary">
            {`${Math.round((100 * counts.converted) / total)}% converted`}
          </Text>
        )}
      </View>
      <FunnelBar counts={counts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, marginHorizontal: SCREEN_PADDING, marginBottom: 8 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  bar: { height: BAR_HEIGHT, flexDirection: 'row', gap: 3, borderRadius: radius.pill },
  segment: { flexBasis: BAR_HEIGHT, borderRadius: radius.pill },
  skeletonTitle: { marginTop: 2, marginBottom: 15 },
});
