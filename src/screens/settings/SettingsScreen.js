import { useSelector } from 'react-redux';

import { Screen, ScreenScrollView, TabHeader } from '../../components/Screen';
import { selectIsAdmin } from '../../store/directory/selectors';
import { PreferencesSection } from './components/PreferencesSection';
import { ProfileCard } from './components/ProfileCard';
import { SignOutButton } from './components/SignOutButton';
import { StudioSection } from './components/StudioSection';

export function SettingsScreen() {
  const isAdmin = useSelector(selectIsAdmin);
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScreenScrollView>
        <ProfileCard />
        <PreferencesSection />
        {isAdmin && <StudioSection />}
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}
