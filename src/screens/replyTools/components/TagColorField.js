import Check from 'lucide-react-native/icons/check';
import TagIcon from 'lucide-react-native/icons/tag';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../../components/FieldLabel';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { MIN_TARGET_SIZE, radius, TAG_TONES, useTheme } from '../../../theme';

export function TagColorField({ control }) {
  const { tones } = useTheme();
  const isNarrow = useIsNarrow();
  const { value, onChange } = useController({ control, name: 'color' }).field;
  return (
    <View style={styles.field}>
      <FieldLabel>Colour</FieldLabel>
      <View role="radiogroup" aria-label="Colour" style={[styles.options, isNarrow && styles.narrowOptions]}>
        {Object.entries(TAG_TONES).map(([color, tone]) => (
          <Touchable
            key={color}
            role="radio"
            label={color}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View
              style={[
                styles.swatch,
                {
                  backgroundColor: tones[tone].container,
                  borderColor: tones[tone][color === value ? 'color' : 'container'],
                },
              ]}
            >
              <Icon icon={color === value ? Check : TagIcon} size={16} color={tone} strokeWidth={2.4} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const centeredCircle = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill };

const styles = StyleSheet.create({
  field: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -4 },
  // Fits all the targets on one line at 320 points.
  narrowOptions: { marginHorizontal: -14 },
  target: { ...centeredCircle, width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  swatch: { ...centeredCircle, width: 36, height: 36, borderWidth: 2 },
});
