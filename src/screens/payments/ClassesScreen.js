import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useListClassesQuery } from '../../api/paymentsApi';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView, StackHeader } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectIsAdmin, selectStudio } from '../../store/directory/selectors';
import { formatAmount } from '../../utils/money';
import { ClassForm } from './components/ClassForm';

function ClassList({ studio, canEdit, onEdit }) {
  const { data: classes, error, refetch } = useListClassesQuery();

  if (!classes && error) return <ErrorState title="Couldn't load classes" error={error} onRetry={refetch} />;
  if (!classes || !studio) {
    return (
      <RowCard>
        <SkeletonRows label="Loading classes" rowCount={3} avatarSize={32} />
      </RowCard>
    );
  }
  if (classes.length === 0) {
    return (
      <EmptyState
        icon={CreditCard}
        title="No classes yet"
        message="Add what you sell, so that your team and the assistant can send a payment link for it."
        actionLabel="Add a class"
        isActionDisabled={!canEdit}
        onAction={() => onEdit(null)}
      />
    );
  }
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        Your team and the assistant send payment links at these prices.
      </Text>
      <RowCard>
        {classes.map((classOffer) => {
          const price = formatAmount(classOffer.priceMinor, studio);
          return (
            <ListRow
              key={classOffer.id}
              label={classOffer.title}
              aria-label={`${classOffer.title}, ${price}`}
              trailing={<Text variant="headline">{price}</Text>}
              hasChevron={canEdit}
              onPress={canEdit ? () => onEdit(classOffer) : undefined}
            />
          );
        })}
      </RowCard>
    </>
  );
}

export function ClassesScreen() {
  const studio = useSelector(selectStudio);
  const isAdmin = useSelector(selectIsAdmin);
  const canEdit = useIsOnline() && isAdmin && Boolean(studio);
  // `classOffer` outlives closing, so that the form stays while the sheet slides away.
  const [{ isOpen, classOffer }, setSheet] = useState({ isOpen: false, classOffer: null });
  const openSheet = (editedClass) => setSheet({ isOpen: true, classOffer: editedClass });
  const closeSheet = () => setSheet((sheet) => ({ ...sheet, isOpen: false }));

  const addButton = (
    <Button
      label="Add"
      icon={Plus}
      variant="text"
      size="small"
      disabled={!canEdit}
      onPress={() => openSheet(null)}
    />
  );

  return (
    <Screen header={<StackHeader title="Classes" action={addButton} />}>
      <ScreenScrollView>
        <ClassList studio={studio} canEdit={canEdit} onEdit={openSheet} />
      </ScreenScrollView>
      <Sheet isOpen={isOpen} title={classOffer ? 'Edit class' : 'New class'} onClose={closeSheet}>
        <ClassForm key={classOffer?.id} classOffer={classOffer} studio={studio} onDone={closeSheet} />
      </Sheet>
    </Screen>
  );
}
