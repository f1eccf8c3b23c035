import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { CountBadge } from '../../../components/CountBadge';
import { IconButton } from '../../../components/IconButton';
import { createThemedStyles, radius } from '../../../theme';
import { formatQuantity } from '../../../utils/formatCount';

export function JumpToUnreadButton({ count, isJumping, onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <Button
        label={formatQuantity(count, 'new message')}
        accessibilityHint="Scrolls to the first one"
        icon={ArrowUp}
        size="small"
        isLoading={isJumping}
        onPress={onPress}
      />
    </View>
  );
}

export function JumpToLatestButton({ count, onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.latest}>
      <IconButton
        label={count ? `Jump to latest, ${count} new` : 'Jump to latest'}
        icon={ChevronDown}
        onPress={onPress}
        style={styles.latestButton}
      />
      <CountBadge count={count} style={styles.latestCount} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const boxShadow = `0 2px 8px ${colors.shadow}`;
  return {
    unread: {
      position: 'absolute',
      top: 8,
      alignSelf: 'center',
      overflow: 'hidden',
      borderRadius: radius.pill,
      boxShadow,
    },
    latest: { position: 'absolute', right: 12, bottom: 12 },
    latestButton: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface, boxShadow },
    latestCount: { position: 'absolute', top: -8, right: -4, pointerEvents: 'none' },
  };
});
