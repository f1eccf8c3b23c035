import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';

import { createThemedStyles, radius, SHEET_PADDING } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow that spans the whole width of a sheet. */
export function SheetRow(props) {
  const styles = useStyles();
  return <ListRow style={styles.row} {...props} />;
}

/** A choice in a sheet. `role` is 'radio' or 'checkbox'; a checkbox's `isChecked` can also be 'mixed'. */
export function OptionRow({ role = 'radio', isChecked, trailing, ...props }) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.indicator, styles[role], isChecked && styles.checked]}>
      {isChecked && (
        <Icon icon={isChecked === 'mixed' ? Minus : Check} size={14} color="onPrimary" strokeWidth={3} />
      )}
    </View>
  );
  return (
    <SheetRow
      role={role}
      aria-checked={isChecked}
      trailing={
        <>
          {trailing}
          {indicator}
        </>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginHorizontal: -SHEET_PADDING, paddingHorizontal: SHEET_PADDING },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: 7 },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
