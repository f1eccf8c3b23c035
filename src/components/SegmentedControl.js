import { View } from 'react-native';

import { createThemedStyles, MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, radius } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` is `[{value, label}]`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.tile + 2, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  selected: { backgroundColor: colors.raisedSurface, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
