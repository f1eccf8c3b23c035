import { createThemedStyles, MIN_TARGET_SIZE, radius } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { primary: 'onPrimary', secondary: 'text', danger: 'error', text: 'primary' };

/** `variant`: 'primary', 'secondary', 'danger' or 'text'. `size`: 'large' or 'small'. */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], style]}
      {...props}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon icon={icon} size={size === 'large' ? 20 : 18} color={color} />
      )}
      <Text
        variant={size === 'large' ? 'headline' : 'secondary'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const outlined = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingVertical: 8,
      borderRadius: radius.button,
    },
    large: { minHeight: 52, paddingHorizontal: 16 },
    small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 12 },
    primary: { backgroundColor: colors.primary },
    secondary: outlined,
    danger: outlined,
    text: { gap: 6, paddingHorizontal: 4, minWidth: MIN_TARGET_SIZE },
    label: { flexShrink: 1 },
  };
});
