import CreditCard from 'lucide-react-native/icons/credit-card';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { selectStudio } from '../../../store/directory/selectors';
import { createThemedStyles, radius } from '../../../theme';
import { formatAmount } from '../../../utils/money';
import { PAYMENT_STATUSES, PaymentStatusBadge } from './PaymentStatusBadge';

/** A payment link inside its bubble, with the live status. A tap opens the page that the customer sees. */
export function PaymentMessageCard({ message, onLongPress }) {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const studio = useSelector(selectStudio);
  if (!studio) return <Text>{message.body}</Text>;

  const { amountMinor, description, status, url } = message.payment;
  const amount = formatAmount(amountMinor, studio);
  return (
    <Touchable
      role="link"
      label={`Payment link, ${description}, ${amount}, ${PAYMENT_STATUSES[status].label}`}
      onPress={() => openUrl(url)}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <IconTile icon={CreditCard} size={36} />
      <View style={styles.texts}>
        <View style={styles.amountLine}>
          <Text variant="headline">{amount}</Text>
          <PaymentStatusBadge status={status} />
        </View>
        <Text variant="caption" weight="regular" color="textSecondary" numberOfLines={3}>
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minWidth: 216,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: -5,
    marginVertical: 2,
    padding: 12,
    borderRadius: radius.tile + 2,
    backgroundColor: colors.surface,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  amountLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));
