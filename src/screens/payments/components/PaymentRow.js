import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useMemberLabel } from '../../../hooks/useMemberLabel';
import { useServerTime } from '../../../hooks/useServerTime';
import { formatDay } from '../../../utils/dates';
import { formatAmount } from '../../../utils/money';
import { SYSTEM_SENDERS } from '../../triage/messageLabels';
import { PAYMENT_STATUSES, PaymentStatusBadge } from './PaymentStatusBadge';

function useSenderName({ attributedTo, senderMemberId }) {
  const memberLabel = useMemberLabel(senderMemberId) ?? 'staff';
  if (attributedTo === 'assistant') return SYSTEM_SENDERS.assistant.label;
  return memberLabel === 'You' ? 'you' : memberLabel;
}

export function PaymentRow({ payment, studio }) {
  const { description, status } = payment;
  const day = useServerTime((now) => formatDay(payment.createdAt, now));
  const origin = `${day} · sent by ${useSenderName(payment)}`;
  const amount = formatAmount(payment.amountMinor, studio);

  return (
    <View
      accessible
      role="group"
      aria-label={[description, amount, PAYMENT_STATUSES[status].label, origin].join(', ')}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={3}>
          {description}
        </Text>
        <Text variant="caption" weight="regular" color="textMuted">
          {origin}
        </Text>
      </View>
      <View style={styles.outcome}>
        <Text variant="headline">{amount}</Text>
        <PaymentStatusBadge status={status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
  outcome: { alignItems: 'flex-end', gap: 2 },
});
