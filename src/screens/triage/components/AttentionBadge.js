import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';

import { Badge } from '../../../components/Badge';

export const ATTENTION_REASONS = {
  assistant_paused: { label: 'Assistant paused', icon: Pause },
  assistant_escalated: { label: 'Assistant asked for help', icon: Hand },
  payment_failed: { label: 'Payment failed', icon: CircleAlert },
};

export function AttentionBadge({ reason, style }) {
  return <Badge tone="warning" style={style} {...ATTENTION_REASONS[reason]} />;
}
