import { useTheme } from '../theme';

/** A decorative lucide icon. `color` is a key of the theme's colours or tones. */
export function Icon({ icon: LucideIcon, size = 20, color = 'text', ...props }) {
  const { colors, tones } = useTheme();
  return <LucideIcon aria-hidden size={size} color={tones[color]?.color ?? colors[color]} {...props} />;
}
