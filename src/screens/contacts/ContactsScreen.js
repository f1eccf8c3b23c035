import Archive from 'lucide-react-native/icons/archive';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/Screen';
import { AddContactButton } from './components/AddContactButton';
import { ContactBrowser } from './components/ContactBrowser';

export function ContactsScreen({ navigation }) {
  const actions = (
    <>
      <IconButton
        label="Archived contacts"
        icon={Archive}
        variant="muted"
        color="primary"
        size={20}
        onPress={() => navigation.navigate('ArchivedContacts')}
      />
      <AddContactButton />
    </>
  );
  return <ContactBrowser header={<TabHeader title="Contacts" action={actions} />} />;
}
