import { createThemedStyles, MIN_TARGET_SIZE, radius } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant`: 'plain', 'muted' or 'primary'. */
export function IconButton({ label, icon, variant = 'plain', color, size = 22, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon icon={icon} size={size} color={color ?? (variant === 'primary' ? 'onPrimary' : 'text')} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.primary },
}));
