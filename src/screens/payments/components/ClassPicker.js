import CreditCard from 'lucide-react-native/icons/credit-card';
import { Fragment } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { SheetRow } from '../../../components/SheetRow';
import { SkeletonRows } from '../../../components/Skeleton';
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
  const { data: classes, error, refetch } = classesQuery;

  if (!classes && error)
    return <ErrorState title="Couldn't load classes" error={error} onRetry={refetch} style={styles.state} />;
  if (!classes) return <SkeletonRows label="Loading classes" rowCount={3} avatarSize={22} />;
  if (classes.length === 0) {
    return (
      <EmptyState
        icon={CreditCard}
        title="No classes yet"
        message="An admin can add classes and their prices in Settings."
        actionLabel="Enter a custom amount"
        onAction={onChooseCustom}
        style={styles.state}
      />
    );
  }
  return (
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
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  state: { paddingVertical: 12 },
  divider: { height: 1, backgroundColor: colors.border },
  radio: { width: 22, height: 22, borderWidth: 2, borderRadius: radius.pill, borderColor: colors.textMuted },
  checked: { borderWidth: 7, borderColor: colors.primary },
}));
