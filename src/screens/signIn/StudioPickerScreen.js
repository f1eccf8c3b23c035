import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { selectPendingSession } from '../../store/session/selectors';
import { chooseStudio, signOut } from '../../store/session/thunks';
import { useStudioSwitch } from '../settings/hooks/useStudioSwitch';
import { ROLES } from '../team/roles';

export function StudioPickerScreen() {
  const dispatch = useDispatch();
  const pendingSession = useSelector(selectPendingSession);
  const { pendingStudioId, openStudio } = useStudioSwitch(chooseStudio);

  return (
    <Screen hasConnectionBanner={false}>
      <ScreenScrollView contentStyle={styles.content}>
        <Logo size={64} />
        <View style={styles.introduction}>
          <Text role="heading" variant="largeTitle">
            Choose a studio
          </Text>
          <Text color="textSecondary">You can switch at any time in Settings.</Text>
        </View>
        <RowCard>
          {pendingSession?.memberships.map(({ studioId, studioName, role }) => (
            <ListRow
              key={studioId}
              label={studioName}
              description={ROLES[role].label}
              leading={<Avatar name={studioName} size={48} />}
              trailing={studioId === pendingStudioId && <Spinner />}
              hasChevron={studioId !== pendingStudioId}
              disabled={Boolean(pendingStudioId)}
              onPress={() => openStudio(studioId)}
              style={styles.row}
            />
          ))}
        </RowCard>
        <Button
          label="Use another account"
          variant="text"
          size="small"
          onPress={() => dispatch(signOut())}
          style={styles.footer}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 64, paddingHorizontal: 24 },
  introduction: { gap: 8, marginBottom: 8 },
  row: { paddingVertical: 14 },
  footer: { marginTop: 'auto' },
});
