import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCountLearningsQuery } from '../../api/learningsApi';
import { Button } from '../../components/Button';
import { Screen, StackHeader } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheetState } from '../../hooks/useSheetState';
import { SCREEN_PADDING } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { AddLearningSheet } from './components/AddLearningSheet';
import { EditLearningSheet } from './components/EditLearningSheet';
import { LearningList } from './components/LearningList';

export function LearningsScreen() {
  const isOnline = useIsOnline();
  const [status, setStatus] = useState('pending');
  const { sheet, openSheet, closeSheet } = useSheetState();
  const pendingCount = useCountLearningsQuery().data?.pending;
  const options = [
    { value: 'pending', label: pendingCount ? `Pending · ${formatCount(pendingCount)}` : 'Pending' },
    { value: 'approved', label: 'Approved' },
    { value: 'rejected', label: 'Rejected' },
  ];
  const openTeachSheet = () => openSheet('teach');
  const teachButton = <Button label="Teach" variant="text" disabled={!isOnline} onPress={openTeachSheet} />;

  function showSavedLearning() {
    closeSheet();
    setStatus('pending');
  }

  return (
    <Screen header={<StackHeader title="Learnings" action={teachButton} />}>
      <SegmentedControl
        label="Status"
        options={options}
        value={status}
        onChange={setStatus}
        style={styles.tabs}
      />
      <LearningList
        status={status}
        onEdit={(learning) => openSheet('edit', learning)}
        onTeach={openTeachSheet}
      />
      <AddLearningSheet isOpen={sheet.name === 'teach'} onClose={closeSheet} onSaved={showSavedLearning} />
      <EditLearningSheet isOpen={sheet.name === 'edit'} learning={sheet.params.edit} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: SCREEN_PADDING, marginBottom: 12 } });
