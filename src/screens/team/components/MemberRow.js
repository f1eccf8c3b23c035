import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { selectMemberId } from '../../../store/session/selectors';
import { ROLES } from '../roles';

export const AVATAR_SIZE = 40;

export function MemberRow({ member: { id, name, email, role, status }, onPress }) {
  const isSelf = useSelector(selectMemberId) === id;
  const ownTone = isSelf ? 'primary' : undefined;
  return (
    <Touchable
      label={`${name}, ${ROLES[role].label}`}
      accessibilityHint={email}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <Avatar name={name} size={AVATAR_SIZE} tone={status === 'invited' ? 'neutral' : ownTone} />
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
