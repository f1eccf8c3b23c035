import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { STAGES } from '../stages';

export function StageChips({ counts, selectedStage, onChange }) {
  const scrollRef = useRef(null);

  // "See new leads" selects the first chip while the row is scrolled to its end.
  useEffect(() => {
    if (selectedStage === 'new') scrollRef.current.scrollTo({ x: 0 });
  }, [selectedStage]);

  return (
    <ChipRow ref={scrollRef} role="radiogroup" aria-label="Stage" contentStyle={styles.chips}>
      {Object.entries(STAGES).map(([stage, { label }]) => (
        <Chip
          key={stage}
          label={label}
          count={counts?.[stage].toLocaleString('en')}
          isSelected={stage === selectedStage}
          onPress={() => onChange(stage)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: 8 } });
