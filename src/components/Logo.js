import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme';

/** A doorway that is also a speech bubble. */
export function Logo({ size = 76 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id="logo" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.logoGradient[0]} />
          <Stop offset="1" stopColor={colors.logoGradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" rx="30" fill="url(#logo)" />
      <Path d="M31 45a19 19 0 0 1 38 0v17a5 5 0 0 1-5 5H44L31 77Z" fill={colors.onBrand} />
      {[41, 50, 59].map((x) => (
        <Circle key={x} cx={x} cy="50" r="2.8" fill={colors.brandGradient[0]} />
      ))}
    </Svg>
  );
}
