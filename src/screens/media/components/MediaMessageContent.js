import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../../theme';
import { StoredMedia } from './StoredMedia';
import { UnavailableMedia } from './UnavailableMedia';
import { UnsentMedia } from './UnsentMedia';

const MAX_WIDTH = 360;

/** Fills the widest bubble (82% of the timeline, less its padding), so no caption is wider than its media. */
function getMediaWidth(windowWidth) {
  return Math.min(Math.floor((windowWidth - 24) * 0.82) - 14, MAX_WIDTH);
}

export function MediaMessageContent({ message, onLongPress }) {
  const styles = useStyles();
  const width = getMediaWidth(useWindowDimensions().width);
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
  content: { alignSelf: 'center', marginHorizontal: -7, marginBottom: 2 },
  inboundCard: { backgroundColor: colors.background },
}));
