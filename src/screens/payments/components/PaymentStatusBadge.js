import { Badge } from '../../../components/Badge';

export const PAYMENT_STATUSES = {
  link_sent: { label: 'Link sent', tone: 'primary' },
  paid: { label: 'Paid', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
  refunded: { label: 'Refunded', tone: 'warning' },
};

export function PaymentStatusBadge({ status }) {
  return <Badge {...PAYMENT_STATUSES[status]} />;
}
