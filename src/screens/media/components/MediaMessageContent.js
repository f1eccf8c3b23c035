import { View } from 'react-native';

import { createThemedStyles } from '../../../theme';
import { StoredMedia } from './StoredMedia';
import { UnavailableMedia } from './UnavailableMedia';
import { UnsentMedia } from './UnsentMedia';

export function MediaMessageContent({ message, onLongPress }) {
  const styles = useStyles();
  const props = { message, onLongPress, cardStyle: message.direction === 'in' && styles.inboundCard };
  const isStored = message.media?.status === 'ready';
  return (
    <View style={styles.content}>
      {message.isUnsent && <UnsentMedia {...props} />}
      {!message.isUnsent && (isStored ? <StoredMedia {...props} /> : <UnavailableMedia {...props} />)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Media reaches closer to the bubble's edge than text does.
  content: { marginHorizontal: -7, marginBottom: 2 },
  inboundCard: { backgroundColor: colors.background },
}));
