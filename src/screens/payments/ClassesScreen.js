import CreditCard from 'lucide-react-native/icons/credit-card';
import { useSelector } from 'react-redux';

import { useListClassesQuery } from '../../api/paymentsApi';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ManagedListScreen } from '../../components/ManagedListScreen';
import { Text } from '../../components/Text';
import { selectStudio } from '../../store/directory/selectors';
import { formatAmount } from '../../utils/money';
import { filterClasses } from './classSearch';
import { ClassForm } from './components/ClassForm';

export function ClassesScreen() {
  const studio = useSelector(selectStudio);
  const query = useListClassesQuery();
  return (
    <ManagedListScreen
      title="Classes"
      noun="class"
      description="What you sell. Your team and the assistant send payment links at these prices."
      icon={CreditCard}
      query={query}
      items={studio && query.data}
      filterItems={filterClasses}
      form={ClassForm}
    >
      {(classes, editItem) => (
        <RowCard>
          {classes.map((classOffer) => {
            const price = formatAmount(classOffer.priceMinor, studio);
            return (
              <ListRow
                key={classOffer.id}
                label={classOffer.title}
                aria-label={`${classOffer.title}, ${price}`}
                trailing={<Text variant="headline">{price}</Text>}
                hasChevron
                onPress={() => editItem(classOffer)}
              />
            );
          })}
        </RowCard>
      )}
    </ManagedListScreen>
  );
}
