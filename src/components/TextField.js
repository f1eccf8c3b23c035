import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../theme';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import { InlineError } from './InlineError';
import { Input } from './Input';
import { Text } from './Text';

/** A labelled input. `hint` shows below it until there is an `error`; `accessory` ends the label line. */
export function TextField({
  label,
  icon,
  prefix,
  error,
  hint,
  accessory,
  multiline,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      <View style={styles.header}>
        <FieldLabel style={styles.label}>{label}</FieldLabel>
        {accessory}
      </View>
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
        {Boolean(prefix) && <Text color="textMuted">{prefix}</Text>}
        <Input
          label={label}
          accessibilityHint={error || hint}
          multiline={multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...props}
        />
      </View>
      <InlineError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" weight="regular" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** A TextField bound to a react-hook-form field. */
export function FormField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: { minHeight: 50 },
  multiline: { minHeight: 96, maxHeight: 180, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
}));
