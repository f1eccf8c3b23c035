import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useReviewLearning } from '../hooks/useReviewLearning';

// Equal bases give equal widths. Scaled with the text, they wrap the row before a label breaks.
const BUTTON_BASIS = 76;

export function LearningActions({ learning, onEdit }) {
  const isOnline = useIsOnline();
  const { setStatus } = useReviewLearning();
  const [savingStatus, setSavingStatus] = useState(null);
  const style = [styles.button, { flexBasis: BUTTON_BASIS * useWindowDimensions().fontScale }];
  const buttonProps = { size: 'small', disabled: !isOnline || savingStatus !== null, style };

  function getStatusProps(status) {
    async function saveStatus() {
      setSavingStatus(status);
      await setStatus(learning, status);
      setSavingStatus(null);
    }
    return { ...buttonProps, isLoading: savingStatus === status, onPress: saveStatus };
  }

  return (
    <View style={styles.actions}>
      {learning.status !== 'rejected' && (
        <Button
          label={learning.status === 'approved' ? 'Withdraw' : 'Reject'}
          variant="danger"
          {...getStatusProps('rejected')}
        />
      )}
      <Button label="Edit" variant="secondary" onPress={() => onEdit(learning)} {...buttonProps} />
      {learning.status !== 'approved' && (
        <Button
          label="Approve"
          variant={learning.status === 'pending' ? 'primary' : 'secondary'}
          {...getStatusProps('approved')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 2 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
