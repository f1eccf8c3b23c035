import { StyleSheet, View } from 'react-native';

import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius } from '../../../theme';
import { CODE_LENGTH, parseCodeInput } from '../signInCode';

/** Six boxes drawn under one nearly transparent input, which keeps paste and the keyboard's code autofill. */
export function CodeInput({ value, onChange, hasError }) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.active, hasError && styles.invalid]}
          >
            <Text variant="largeTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        label="Sign-in code"
        value={value}
        onChangeText={(text) => onChange(parseCodeInput(text, value))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.tile,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
