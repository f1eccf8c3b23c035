import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLookUpPhoneQuery } from '../../../api/contactsApi';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { formatPhone } from '../../../utils/names';
import { getDisplayName } from '../contactText';
import { INVALID_PHONE_MESSAGE } from '../hooks/useContactForm';

const DEBOUNCE_MS = 250;
const MAX_LENGTH = 40;
const RULES = { validate: (text) => text.trim() !== '' || 'Enter a phone number.' };

/** The server's `{phone, contact}` for `text`, with `isInvalid`. Empty until the lookup has a response. */
function usePhoneLookup(text, initialText) {
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  const shouldSkip = debouncedText === '' || debouncedText === initialText;
  const { currentData, error, isError } = useLookUpPhoneQuery(debouncedText, { skip: shouldSkip });
  if (shouldSkip || text !== debouncedText) return {};
  return { ...currentData, isInvalid: isError && error.code === 'invalid_phone' };
}

function buildHint(phone, editedContact) {
  if (!phone) return 'For a number abroad, start with + and the country code.';
  const hint = `Will be saved as ${formatPhone(phone)}`;
  const isReplacement = editedContact && editedContact.phone !== phone;
  return isReplacement ? `${hint}. Until this number writes, you can only send it a template.` : hint;
}

/** Shows what the typed number is understood as, or who already has it. `editedContact` is absent for a new one. */
export function PhoneField({ control, initialText, editedContact }) {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'phone', rules: RULES });
  const { ref, value, onChange, onBlur } = field;
  const lookup = usePhoneLookup(value.trim(), initialText);
  const owner = lookup.contact?.id === editedContact?.id ? null : lookup.contact;

  function getErrorText() {
    if (owner?.name) return `${owner.name}${owner.archived ? ' (archived)' : ''} already has this number.`;
    if (owner) return 'A contact without a name already has this number.';
    return lookup.isInvalid && fieldState.isTouched ? INVALID_PHONE_MESSAGE : fieldState.error?.message;
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Phone"
        icon={Phone}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={getErrorText()}
        hint={buildHint(lookup.phone, editedContact)}
        inputMode="tel"
        autoComplete="off"
        maxLength={MAX_LENGTH}
      />
      {owner && (
        <Button
          label={`Open ${getDisplayName(owner)}`}
          icon={UserRound}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('Contact', { contactId: owner.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
