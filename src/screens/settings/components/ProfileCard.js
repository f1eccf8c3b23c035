import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SkeletonRows } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectMe } from '../../../store/directory/selectors';
import { ROLES } from '../../team/roles';
import { ProfileSheet } from './ProfileSheet';
import { StudioSheet } from './StudioSheet';

export function ProfileCard() {
  const me = useSelector(selectMe);
  const isOnline = useIsOnline();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  if (!me) {
    return (
      <Card style={styles.placeholder}>
        <SkeletonRows label="Loading your profile" rowCount={1} avatarSize={48} />
      </Card>
    );
  }

  const { member, studio, memberships } = me;
  const summary = `${ROLES[member.role].label} · ${studio.name}`;
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${member.name}, ${summary}, edit your name`}
        onPress={() => setOpenSheetName('profile')}
        style={styles.profile}
      >
        <Avatar name={member.name} tone="primary" size={48} />
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text variant="headline" numberOfLines={2} style={styles.name}>
              {member.name}
            </Text>
            <Icon icon={Pencil} size={14} color="textMuted" />
          </View>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {summary}
          </Text>
        </View>
      </Touchable>
      {memberships.length > 1 && (
        <Button
          label="Switch"
          aria-label="Switch studio"
          variant="text"
          size="small"
          disabled={!isOnline}
          onPress={() => setOpenSheetName('studio')}
        />
      )}
      <ProfileSheet isOpen={openSheetName === 'profile'} member={member} onClose={closeSheet} />
      <StudioSheet isOpen={openSheetName === 'studio'} me={me} onClose={closeSheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingHorizontal: 0, paddingVertical: 4 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  profile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
