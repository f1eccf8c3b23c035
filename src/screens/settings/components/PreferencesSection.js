import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { RowCard } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { NotificationSettings } from '../../../notifications/NotificationSettings';
import { selectThemeName, themeChosen } from '../../../store/preferences/slice';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesSection() {
  const dispatch = useDispatch();
  const themeName = useSelector(selectThemeName);
  return (
    <Section title="Preferences">
      <RowCard>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={themeName}
          onChange={(value) => dispatch(themeChosen(value))}
          style={styles.themes}
        />
        <NotificationSettings />
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ themes: { marginHorizontal: 16, marginVertical: 12 } });
