import CreditCard from 'lucide-react-native/icons/credit-card';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useListPaymentsInfiniteQuery } from '../../../api/paymentsApi';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SkeletonRows } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectStudio } from '../../../store/directory/selectors';
import { formatAmount } from '../../../utils/money';
import { PaymentRow } from './PaymentRow';

function HistoryPlaceholder({ isLoaded, error, onRetry }) {
  if (isLoaded) {
    return (
      <ListRow
        icon={CreditCard}
        tone="neutral"
        label="No payments yet"
        description="Send a payment link from the conversation."
        style={styles.empty}
      />
    );
  }
  if (error) return <ErrorState title="Couldn't load payments" error={error} onRetry={onRetry} />;
  return <SkeletonRows label="Loading payments" rowCount={2} avatarSize={0} />;
}

/** The Payments section of a contact. */
export function PaymentHistory({ contactId }) {
  const studio = useSelector(selectStudio);
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const query = useListPaymentsInfiniteQuery(contactId);
  const pages = studio && query.currentData?.pages;
  const payments = pages?.flatMap(({ results }) => results) ?? [];
  const paidTotalMinor = pages?.[0].paidTotalMinor;

  async function loadMore() {
    const { error } = await query.fetchNextPage();
    if (error) showError(error, { onRetry: loadMore });
  }

  const paidTotal = paidTotalMinor > 0 && (
    <Text variant="secondary" weight="semibold" color="textSecondary">
      {`${formatAmount(paidTotalMinor, studio)} paid`}
    </Text>
  );

  return (
    <Section title="Payments" accessory={paidTotal}>
      <RowCard>
        {payments.length === 0 && (
          <HistoryPlaceholder isLoaded={Boolean(pages)} error={query.error} onRetry={query.refetch} />
        )}
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} studio={studio} />
        ))}
        {query.hasNextPage && (
          <Button
            label="Show earlier payments"
            variant="text"
            size="small"
            isLoading={query.isFetchingNextPage}
            disabled={!isOnline}
            onPress={loadMore}
          />
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: 12 } });
