import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { selectMemberId } from '../../../store/session/selectors';
import { ROLES } from '../roles';
import { MemberAvatar } from './MemberAvatar';

export function MemberRow({ member, onPress }) {
  const { id, name, email, role } = member;
  const isSelf = useSelector(selectMemberId) === id;
  return (
    <Touchable
      label={`${name}, ${ROLES[role].label}`}
      accessibilityHint={email}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <MemberAvatar member={member} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text weight="medium" numberOfLines={1} style={styles.texts}>
            {isSelf ? `${name} (you)` : name}
          </Text>
          <Badge label={ROLES[role].label} tone={role === 'admin' ? 'primary' : 'neutral'} />
        </View>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {email}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
