import { LinearGradient } from 'expo-linear-gradient';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { MAX_COMPACT_FONT_SCALE, radius, useTheme } from '../../../theme';
import { formatAmount } from '../../../utils/money';
import { DailyBars } from './DailyBars';

export const SALES_TILE_HEIGHT = 130;

export function SalesTile({ metrics, studio }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const total = formatAmount(metrics.assistantSalesMinor, studio);
  return (
    <LinearGradient
      testID="sales-tile"
      colors={colors.brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.tile}
    >
      <View
        accessible
        role="group"
        aria-label={`Assistant sales, last 7 days: ${total}`}
        style={styles.texts}
      >
        <View style={styles.title}>
          <Icon icon={Sparkles} size={16} color="onBrand" />
          <Text variant="secondary" weight="semibold" color="onBrand">
            Assistant sales
          </Text>
        </View>
        <Text
          variant={isNarrow ? 'largeTitle' : 'display'}
          color="onBrand"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {total}
        </Text>
        <Text variant="secondary" color="onBrand">
          Last 7 days
        </Text>
      </View>
      <DailyBars dailySales={metrics.dailySales} studio={studio} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: SALES_TILE_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 10,
    padding: 18,
    borderRadius: radius.card,
  },
  texts: { maxWidth: '100%', gap: 4 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 8 },
});
