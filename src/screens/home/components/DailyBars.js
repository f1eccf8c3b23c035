import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { createThemedStyles, radius } from '../../../theme';
import { formatAmount } from '../../../utils/money';

const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 72;

// A date without a time parses as midnight UTC, so only UTC gives back its own weekday.
const initialFormat = new Intl.DateTimeFormat(undefined, { weekday: 'narrow', timeZone: 'UTC' });
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'long', timeZone: 'UTC' });

/** One bar per day of `dailySales`, the last of which is today. */
export function DailyBars({ dailySales, studio }) {
  const styles = useStyles();
  const highestMinor = Math.max(1, ...dailySales.map(({ amountMinor }) => amountMinor));
  const summary = dailySales
    .map(
      ({ date, amountMinor }) =>
        `${weekdayFormat.format(new Date(date))} ${formatAmount(amountMinor, studio)}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Sales by day: ${summary}`} style={styles.chart}>
      {dailySales.map(({ date, amountMinor }, index) => {
        const height = MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * amountMinor) / highestMinor;
        return (
          <View key={date} style={styles.day}>
            <View style={[styles.bar, index === dailySales.length - 1 && styles.today, { height }]} />
            <Text variant="caption" color="onBrand" allowFontScaling={false} style={styles.initial}>
              {initialFormat.format(new Date(date))}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexGrow: 1, flexBasis: 80, maxWidth: 128, flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: 3 },
  bar: { width: '68%', borderRadius: radius.pill, backgroundColor: colors.onBrandMuted },
  today: { backgroundColor: colors.brandAccent },
  initial: { fontSize: 10, lineHeight: 14 },
}));
