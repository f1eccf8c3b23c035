import Bot from 'lucide-react-native/icons/bot';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { IconTile } from '../../../components/IconTile';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectStudio } from '../../../store/directory/selectors';
import { MAX_COMPACT_FONT_SCALE, radius } from '../../../theme';
import { formatNumber } from '../../../utils/formatCount';
import { SALES_TILE_HEIGHT, SalesTile } from './SalesTile';

const COUNT_TILE_HEIGHT = 108;

function CountTile({ label, count, icon, tone }) {
  return (
    <Card accessible role="group" aria-label={`${label}, last 7 days: ${count}`} style={styles.countTile}>
      <View style={styles.countLine}>
        <Text variant="largeTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatNumber(count)}
        </Text>
        <IconTile icon={icon} tone={tone} size={34} />
      </View>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

function TileSkeletons() {
  return (
    <SkeletonGroup label="Loading the last 7 days" style={styles.tiles}>
      <Skeleton height={SALES_TILE_HEIGHT} borderRadius={radius.card} />
      <View style={styles.countTiles}>
        <Skeleton height={COUNT_TILE_HEIGHT} borderRadius={radius.card} style={styles.countSkeleton} />
        <Skeleton height={COUNT_TILE_HEIGHT} borderRadius={radius.card} style={styles.countSkeleton} />
      </View>
    </SkeletonGroup>
  );
}

export function MetricTiles({ metrics, error, onRetry }) {
  const studio = useSelector(selectStudio);
  const isOnline = useIsOnline();

  if (metrics && studio) {
    return (
      <View style={styles.tiles}>
        <SalesTile metrics={metrics} studio={studio} />
        <View style={styles.countTiles}>
          <CountTile
            label="Chats handled without staff"
            count={metrics.chatsHandled}
            icon={Bot}
            tone="assistant"
          />
          <CountTile label="New leads" count={metrics.newLeads} icon={UserRoundPlus} tone="success" />
        </View>
      </View>
    );
  }
  if (!error && isOnline) return <TileSkeletons />;
  return (
    <ErrorState
      isCompact
      title="Couldn't load the last 7 days"
      offlineTitle="Your last 7 days"
      error={error}
      onRetry={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 12 },
  countTiles: { flexDirection: 'row', gap: 12 },
  countTile: { flex: 1, minHeight: COUNT_TILE_HEIGHT, gap: 4 },
  countSkeleton: { flex: 1 },
  countLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
