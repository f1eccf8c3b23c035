import Trash2 from 'lucide-react-native/icons/trash-2';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { Input } from '../../../components/Input';
import { createThemedStyles, fontFamilies } from '../../../theme';
import { validateFieldName, validateFieldValue } from '../contactValues';

const MAX_NAME_LENGTH = 50;
const MAX_VALUE_LENGTH = 500;

function useInputProps(control, name, validate) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { ref, value, onChange, onBlur } = field;
  return [{ ref, value, onBlur, onChangeText: onChange }, fieldState.error?.message];
}

/** The name and value of the custom field at `index`, side by side. A long value wraps. */
export function CustomFieldRow({ control, index, setFocus, onRemove }) {
  const styles = useStyles();
  const path = `customFields.${index}`;
  const [nameProps, nameError] = useInputProps(control, `${path}.name`, (name, { customFields }) =>
    validateFieldName(customFields, index),
  );
  const [valueProps, valueError] = useInputProps(control, `${path}.value`, (value, { customFields }) =>
    validateFieldValue(customFields[index]),
  );

  return (
    <View role="group" aria-label={`Custom field ${index + 1}`}>
      <View style={styles.line}>
        <Input
          {...nameProps}
          label="Field name"
          placeholder="Field name"
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(`${path}.value`)}
          style={styles.name}
        />
        <View style={styles.divider} />
        <Input
          {...valueProps}
          label="Value"
          placeholder="Value"
          maxLength={MAX_VALUE_LENGTH}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          style={styles.value}
        />
        <IconButton label="Remove field" icon={Trash2} size={18} color="error" onPress={onRemove} />
      </View>
      <InlineError message={nameError ?? valueError} style={styles.error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4 },
  name: { flex: 2, minHeight: 52, fontFamily: fontFamilies.medium },
  value: { flex: 3, maxHeight: 160, paddingTop: 16, paddingBottom: 16 },
  divider: { width: 1, height: 24, marginHorizontal: 8, backgroundColor: colors.border },
  error: { paddingHorizontal: 16, paddingBottom: 12 },
}));
