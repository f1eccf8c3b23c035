import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';

const STATUSES = {
  queued: { label: 'Sending', icon: Clock, color: 'textMuted', size: 12 },
  sent: { label: 'Sent', icon: Check, color: 'textMuted' },
  delivered: { label: 'Delivered', icon: CheckCheck, color: 'textMuted' },
  read: { label: 'Read', icon: CheckCheck, color: 'primary', strokeWidth: 3 },
  failed: { label: 'Failed', icon: CircleAlert, color: 'error' },
};

export function StatusTicks({ status }) {
  const { label, ...iconProps } = STATUSES[status];
  return (
    <View accessible role="img" aria-label={label}>
      <Icon size={14} {...iconProps} />
    </View>
  );
}
