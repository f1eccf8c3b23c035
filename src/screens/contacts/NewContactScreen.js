import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCreateContactMutation } from '../../api/contactsApi';
import { Chip } from '../../components/Chip';
import { FieldLabel } from '../../components/FieldLabel';
import { STAFF_SOURCE_LABELS } from '../leads/sources';
import { ContactForm } from './components/ContactForm';
import { useContactForm } from './hooks/useContactForm';

const DEFAULT_VALUES = { name: '', phone: '', email: '', source: 'walk_in', customFields: [] };
const SOURCE_LABEL = 'How they found you';

function SourceField({ control }) {
  const { field } = useController({ control, name: 'source' });
  return (
    <View>
      <FieldLabel>{SOURCE_LABEL}</FieldLabel>
      <View role="radiogroup" aria-label={SOURCE_LABEL} style={styles.sources}>
        {Object.entries(STAFF_SOURCE_LABELS).map(([source, label]) => (
          <Chip
            key={source}
            label={label}
            size="small"
            isSelected={source === field.value}
            onPress={() => field.onChange(source)}
          />
        ))}
      </View>
    </View>
  );
}

export function NewContactScreen({ navigation }) {
  const [createContact] = useCreateContactMutation();
  const form = useContactForm({
    defaultValues: DEFAULT_VALUES,
    saveChanges: (changes, { source }) => createContact({ ...changes, source }),
    onSaved: (contact) => navigation.navigate('Contact', { contactId: contact.id }),
  });
  return (
    <ContactForm title="New contact" form={form}>
      <SourceField control={form.control} />
    </ContactForm>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 2 },
});
