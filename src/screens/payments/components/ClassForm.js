import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { FormField } from '../../../components/TextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useClassForm } from '../hooks/useClassForm';
import { buildLineRules, MAX_TITLE_LENGTH } from '../textRules';
import { AmountField } from './AmountField';

const TITLE_RULES = buildLineRules('Enter a name.', MAX_TITLE_LENGTH);

export function ClassForm({ classOffer, studio, onDone }) {
  const isOnline = useIsOnline();
  const form = useClassForm({ classOffer, studio, onDone });

  return (
    <View style={styles.form}>
      <FormField
        control={form.control}
        name="title"
        label="Name"
        placeholder="Trial class"
        rules={TITLE_RULES}
      />
      <AmountField control={form.control} name="price" label="Price" studio={studio} />
      <InlineError message={form.errorMessage} />
      <Button label="Save" isLoading={form.isSaving} disabled={!isOnline} onPress={form.submitClass} />
      {classOffer && (
        <Button
          label="Delete class"
          variant="danger"
          isLoading={form.isDeleting}
          disabled={!isOnline}
          onPress={form.confirmDeletion}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 } });
