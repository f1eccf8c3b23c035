import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useConversationList } from '../../../hooks/useConversationList';
import { useServerTime } from '../../../hooks/useServerTime';
import { MIN_TARGET_SIZE } from '../../../theme';
import { formatDuration } from '../../../utils/dates';
import { ListPlaceholder } from '../../inbox/components/ListPlaceholder';
import { RowContent } from '../../inbox/components/RowContent';
import { useRowDescription } from '../../inbox/hooks/useRowDescription';

const LIST_KEY = 'needs_attention';
const MAX_ROW_COUNT = 8;

/** An inbox row that shows only the reason and how long ago the last message arrived. */
const AttentionRow = memo(function AttentionRow({ conversation }) {
  const navigation = useNavigation();
  const description = useRowDescription(conversation);
  const time = useServerTime((now) => formatDuration(conversation.lastMessageAt, now));
  return (
    <Touchable
      testID="attention-row"
      label={description.accessibilityLabel}
      feedback="highlight"
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
    >
      <RowContent
        conversation={{ ...conversation, pinned: false }}
        description={{ ...description, time, tags: [], assignee: null, hasFailure: false }}
      />
    </Touchable>
  );
});

export function AttentionList() {
  const navigation = useNavigation();
  const list = useConversationList(LIST_KEY);
  const hasRows = list.rows.length > 0;
  const openInbox = () => navigation.navigate('Inbox', { listKey: LIST_KEY });

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          Needs attention
        </Text>
        {hasRows && <Button label="See all" variant="text" size="small" onPress={openInbox} />}
      </View>
      <Card style={styles.card}>
        {hasRows ? (
          <View style={styles.rows}>
            {list.rows.slice(0, MAX_ROW_COUNT).map((conversation) => (
              <AttentionRow key={conversation.id} conversation={conversation} />
            ))}
          </View>
        ) : (
          <View style={styles.placeholder}>
            <ListPlaceholder listKey={LIST_KEY} list={list} />
          </View>
        )}
      </Card>
      {list.rows.length > MAX_ROW_COUNT && (
        <Button label="See the rest in the inbox" variant="text" size="small" onPress={openInbox} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 2 },
  title: { flex: 1 },
  card: { padding: 0 },
  // Clips the last row's divider.
  rows: { marginBottom: -1 },
  placeholder: { minHeight: 228 },
});
