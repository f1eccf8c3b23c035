import { StyleSheet } from 'react-native';

import { FilterChips } from '../../../components/FilterChips';
import { formatNumber } from '../../../utils/formatCount';
import { STAGES } from '../stages';

export function StageChips({ counts, selectedStage, onChange }) {
  const options = Object.entries(STAGES).map(([stage, { label }]) => ({
    key: stage,
    label,
    count: counts && formatNumber(counts[stage]),
    isSelected: stage === selectedStage,
    onPress: () => onChange(stage),
  }));
  return <FilterChips label="Stage" options={options} contentStyle={styles.chips} />;
}

const styles = StyleSheet.create({ chips: { paddingBottom: 8 } });
