import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../../theme';
import { StoredMedia } from './StoredMedia';
import { UnavailableMedia } from './UnavailableMedia';
import { UnsentMedia } from './UnsentMedia';

const MAX_WIDTH = 280;
// Just inside the widest bubble, so that a caption wraps at about the width of the media.
const WINDOW_WIDTH_RATIO = 0.7;

export function MediaMessageContent({ message, onLongPress }) {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width * WINDOW_WIDTH_RATIO, MAX_WIDTH);
  const props = { message, onLongPress, cardStyle: message.direction === 'in' && styles.inboundCard };
  const isStored = message.media?.status === 'ready';
  return (
    <View style={[styles.content, { width }]}>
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
