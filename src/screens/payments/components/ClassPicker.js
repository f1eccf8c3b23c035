import CreditCard from 'lucide-react-native/icons/credit-card';
import { Fragment } from 'react';
import { View } from 'react-native';

import { QueryContent } from '../../../components/QueryContent';
import { SheetRow } from '../../../components/SheetRow';
import { Text } from '../../../components/Text';
import { createThemedStyles, radius } from '../../../theme';
import { formatAmount } from '../../../utils/money';

function ClassOption({ title, price, isChecked, onPress }) {
  const styles = useStyles();
  return (
    <SheetRow
      role="radio"
      label={title}
      aria-label={`${title}, ${price}`}
      aria-checked={isChecked}
      leading={<View style={[styles.radio, isChecked && styles.checked]} />}
      trailing={<Text variant="headline">{price}</Text>}
      onPress={onPress}
    />
  );
}

export function ClassPicker({ studio, classesQuery, classId, setClassId, onChooseCustom }) {
  const styles = useStyles();
  const emptyState = {
    icon: CreditCard,
    title: 'No classes yet',
    message: 'An admin can add classes and their prices in Settings.',
    actionLabel: 'Enter a custom amount',
    onAction: onChooseCustom,
    style: styles.emptyState,
  };

  return (
    <QueryContent query={classesQuery} subject="classes" emptyState={emptyState}>
      {(classes) => (
        <View role="radiogroup" aria-label="Classes">
          {classes.map(({ id, title, priceMinor }, index) => (
            <Fragment key={id}>
              {index > 0 && <View style={styles.divider} />}
              <ClassOption
                title={title}
                price={formatAmount(priceMinor, studio)}
                isChecked={id === classId}
                onPress={() => setClassId(id)}
              />
            </Fragment>
          ))}
        </View>
      )}
    </QueryContent>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emptyState: { paddingVertical: 12 },
  divider: { height: 1, backgroundColor: colors.border },
  radio: { width: 22, height: 22, borderWidth: 2, borderRadius: radius.pill, borderColor: colors.textMuted },
  checked: { borderWidth: 7, borderColor: colors.primary },
}));
