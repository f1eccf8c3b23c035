import CreditCard from 'lucide-react-native/icons/credit-card';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { QueryContent } from '../../../components/QueryContent';
import { SearchableItems } from '../../../components/SearchableItems';
import { SheetRow } from '../../../components/SheetRow';
import { Text } from '../../../components/Text';
import { createThemedStyles, radius } from '../../../theme';
import { formatAmount } from '../../../utils/money';
import { filterClasses } from '../classSearch';

// A longer list collapses to the chosen class, which brings the preview and the send button on screen.
const MAX_UNCOLLAPSED_COUNT = 5;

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

function ClassOptions({ classes, studio, classId, setClassId }) {
  const styles = useStyles();
  const [isCollapsed, setIsCollapsed] = useState(false);

  function chooseClass(id) {
    setClassId(id);
    setIsCollapsed(classes.length > MAX_UNCOLLAPSED_COUNT);
  }

  function renderOptions(visibleClasses) {
    return (
      <View role="radiogroup" aria-label="Classes">
        {visibleClasses.map(({ id, title, priceMinor }, index) => (
          <Fragment key={id}>
            {index > 0 && <View style={styles.divider} />}
            <ClassOption
              title={title}
              price={formatAmount(priceMinor, studio)}
              isChecked={id === classId}
              onPress={() => chooseClass(id)}
            />
          </Fragment>
        ))}
      </View>
    );
  }

  if (isCollapsed) {
    return (
      <View>
        {renderOptions(classes.filter(({ id }) => id === classId))}
        <Button
          label="Choose another class"
          variant="text"
          size="small"
          onPress={() => setIsCollapsed(false)}
        />
      </View>
    );
  }
  return (
    <SearchableItems items={classes} subject="classes" filterItems={filterClasses}>
      {renderOptions}
    </SearchableItems>
  );
}

export function ClassPicker({ classesQuery, onChooseCustom, ...props }) {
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
      {(classes) => <ClassOptions classes={classes} {...props} />}
    </QueryContent>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emptyState: { paddingVertical: 12 },
  divider: { height: 1, backgroundColor: colors.border },
  radio: { width: 22, height: 22, borderWidth: 2, borderRadius: radius.pill, borderColor: colors.textMuted },
  checked: { borderWidth: 7, borderColor: colors.primary },
}));
