import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../../components/Card';
import { FieldLabel } from '../../../components/FieldLabel';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { BLANK_CUSTOM_FIELD, MAX_CUSTOM_FIELD_COUNT } from '../contactValues';
import { CustomFieldRow } from './CustomFieldRow';

export function CustomFieldsEditor({ control, setFocus }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'customFields' });
  return (
    <View style={styles.editor}>
      <FieldLabel role="heading">Custom fields</FieldLabel>
      <RowCard>
        {fields.map(({ id }, index) => (
          <CustomFieldRow
            key={id}
            control={control}
            index={index}
            setFocus={setFocus}
            onRemove={() => remove(index)}
          />
        ))}
        {fields.length < MAX_CUSTOM_FIELD_COUNT ? (
          <ListRow
            label="Add custom field"
            labelColor="primary"
            leading={<Icon icon={Plus} color="primary" />}
            onPress={() => append(BLANK_CUSTOM_FIELD)}
          />
        ) : (
          <ListRow
            label={`A contact can have ${MAX_CUSTOM_FIELD_COUNT} custom fields at most.`}
            labelColor="textMuted"
          />
        )}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: 6 } });
