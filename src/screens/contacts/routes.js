import { ArchivedContactsScreen } from './ArchivedContactsScreen';
import { ContactScreen } from './ContactScreen';
import { EditContactScreen } from './EditContactScreen';
import { NewContactScreen } from './NewContactScreen';

export const contactRoutes = {
  Contact: ContactScreen,
  EditContact: EditContactScreen,
  NewContact: NewContactScreen,
  ArchivedContacts: ArchivedContactsScreen,
};
