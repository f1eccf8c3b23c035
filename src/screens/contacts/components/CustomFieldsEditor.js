import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { FormField } from '../../../components/TextField';
import { MAX_CUSTOM_FIELD_COUNT, validateFieldName, validateFieldValue } from '../contactValues';

const MAX_NAME_LENGTH = 50;
const MAX_VALUE_LENGTH = 500;

function CustomFieldCard({ control, index, setFocus, onRemove }) {
  const path = `customFields.${index}`;
  return (
    <Card role="group" aria-label={`Custom field ${index + 1}`} style={styles.card}>
      <FormField
        control={control}
        name={`${path}.name`}
        rules={{ validate: (name, { customFields }) => validateFieldName(customFields, index) }}
        label="Field name"
        placeholder="e.g. Goal"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(`${path}.value`)}
      />
      <FormField
        control={control}
        name={`${path}.value`}
        rules={{ validate: (value, { customFields }) => validateFieldValue(customFields[index]) }}
        label="Value"
        placeholder="e.g. Back strength"
        maxLength={MAX_VALUE_LENGTH}
      />
      <IconButton
        label="Remove field"
        icon={Trash2}
        size={18}
        color="error"
        onPress={onRemove}
        style={styles.remove}
      />
    </Card>
  );
}

export function CustomFieldsEditor({ control, setFocus }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'customFields' });
  const isFull = fields.length >= MAX_CUSTOM_FIELD_COUNT;
  return (
    <>
      {fields.map(({ id }, index) => (
        <CustomFieldCard
          key={id}
          control={control}
          index={index}
          setFocus={setFocus}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        label="Add custom field"
        icon={Plus}
        variant="secondary"
        size="small"
        disabled={isFull}
        onPress={() => append({ name: '', value: '' })}
      />
      {isFull && (
        <Text variant="caption" color="textMuted" align="center">
          {`A contact can have ${MAX_CUSTOM_FIELD_COUNT} custom fields at most.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingTop: 20 },
  remove: { position: 'absolute', top: 0, right: 4 },
});
