import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../theme';

export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows with a divider between each two. */
export function RowCard({ children, dividerInset = 16, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={[styles.divider, { marginLeft: dividerInset }]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: 16 },
  divider: { height: 1, marginRight: 16, backgroundColor: colors.border },
}));
