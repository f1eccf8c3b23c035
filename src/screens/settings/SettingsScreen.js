import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Screen, ScreenScrollView, TabHeader } from '../../components/Screen';
import { selectIsAdmin } from '../../store/directory/selectors';
import { SCREEN_PADDING } from '../../theme';
import { AccountFooter } from './components/AccountFooter';
import { PreferencesSection } from './components/PreferencesSection';
import { ProfileCard } from './components/ProfileCard';
import { SignOutButton } from './components/SignOutButton';
import { StudioSection } from './components/StudioSection';

export function SettingsScreen() {
  const isAdmin = useSelector(selectIsAdmin);
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScreenScrollView contentStyle={styles.content}>
        <ProfileCard />
        <PreferencesSection />
        {isAdmin && <StudioSection />}
        <SignOutButton />
        <AccountFooter />
      </ScreenScrollView>
    </Screen>
  );
}

// The tab bar already covers the bottom safe-area inset.
const styles = StyleSheet.create({ content: { gap: 12, paddingBottom: SCREEN_PADDING } });
