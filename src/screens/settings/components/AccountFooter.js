import Constants from 'expo-constants';
import { useSelector } from 'react-redux';

import { Text } from '../../../components/Text';
import { selectMe } from '../../../store/directory/selectors';

/** What a support request needs: the signed-in address and the app's version. */
export function AccountFooter() {
  const email = useSelector(selectMe)?.member.email;
  const version = Constants.expoConfig?.version;
  return (
    <Text variant="caption" weight="regular" color="textMuted" align="center" selectable>
      {[email && `Signed in as ${email}`, version && `Foyer ${version}`].filter(Boolean).join('\n')}
    </Text>
  );
}
