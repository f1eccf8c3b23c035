import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { createThemedStyles, radius } from '../../../theme';
import { MemberAvatar } from './MemberAvatar';

export function MemberSummary({ member }) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <MemberAvatar member={member} />
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={2}>
          {member.name}
        </Text>
        <Text variant="secondary" color="textSecondary" selectable>
          {member.email}
        </Text>
        {member.status === 'invited' && (
          <Badge label="Hasn't signed in yet" icon={Clock} tone="warning" style={styles.badge} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: 6 },
}));
