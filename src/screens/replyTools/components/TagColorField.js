import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../../components/FieldLabel';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, radius, TAG_TONES, useTheme } from '../../../theme';

export function TagColorField({ control }) {
  const { tones } = useTheme();
  const { value, onChange } = useController({ control, name: 'color' }).field;
  return (
    <View style={styles.field}>
      <FieldLabel>Colour</FieldLabel>
      <View role="radiogroup" aria-label="Colour" style={styles.options}>
        {Object.entries(TAG_TONES).map(([color, tone]) => (
          <Touchable
            key={color}
            role="radio"
            label={color}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.target, color === value && { backgroundColor: tones[tone].container }]}
          >
            <View style={[styles.swatch, { backgroundColor: tones[tone].color }]}>
              {color === value && <Icon icon={Check} size={16} color="surface" strokeWidth={3} />}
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
  // The margin fits all the targets on one line at 320 points.
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', marginHorizontal: -14 },
  target: { ...centeredCircle, width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  swatch: { ...centeredCircle, width: 30, height: 30 },
});
