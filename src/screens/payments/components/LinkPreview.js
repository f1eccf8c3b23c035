import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { MessagePreview } from '../../../components/MessagePreview';
import { Text } from '../../../components/Text';
import { useServerTime } from '../../../hooks/useServerTime';
import { formatAmount } from '../../../utils/money';
import { createDeadlineFormatter } from '../linkDeadline';

/** The text of the server's message. `terms` is null until there is an amount. */
export function LinkPreview({ conversation, terms, studio }) {
  const formatDeadline = useMemo(() => createDeadlineFormatter(studio.timezone), [studio.timezone]);
  const deadline = useServerTime(formatDeadline);

  return (
    <MessagePreview conversation={conversation}>
      <Text testID="link-preview">
        {terms?.description || <Text color="textSecondary">Description</Text>}
        {' · '}
        {terms ? formatAmount(terms.amountMinor, studio) : <Text color="textSecondary">amount</Text>}
        {`\nPay here by ${deadline}: `}
        <Text color="primary" style={styles.link}>
          your&nbsp;link
        </Text>
      </Text>
    </MessagePreview>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
