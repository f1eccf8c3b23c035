import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader } from '../../components/Screen';
import { ContactBrowser } from './components/ContactBrowser';

export function ArchivedContactsScreen() {
  const insets = useSafeAreaInsets();
  return (
    <ContactBrowser archived header={<StackHeader title="Archived contacts" />} bottomInset={insets.bottom} />
  );
}
