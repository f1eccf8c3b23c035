import { useUpdateContactMutation } from '../../api/contactsApi';
import { useToast } from '../../components/ToastProvider';
import { ContactForm } from './components/ContactForm';
import { ContactLoader } from './components/ContactLoader';
import { buildFormValues } from './contactValues';
import { useContactForm } from './hooks/useContactForm';

function EditContactForm({ contact }) {
  const showToast = useToast();
  const [updateContact] = useUpdateContactMutation();
  const form = useContactForm({
    defaultValues: buildFormValues(contact),
    saveChanges: (changes) => updateContact({ id: contact.id, ...changes }),
    onSaved: () => showToast({ message: 'Contact saved' }),
  });
  return <ContactForm title="Edit contact" form={form} editedContact={contact} />;
}

export function EditContactScreen({ route }) {
  return <ContactLoader contactId={route.params.contactId} Content={EditContactForm} />;
}
