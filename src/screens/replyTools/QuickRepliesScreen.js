import SquareSlash from 'lucide-react-native/icons/square-slash';
import { StyleSheet } from 'react-native';

import { useListQuickRepliesQuery } from '../../api/replyToolsApi';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ManagedListScreen } from '../../components/ManagedListScreen';
import { collapseWhitespace } from './collapseWhitespace';
import { QuickReplyForm } from './components/QuickReplyForm';
import { filterQuickReplies } from './quickReplySearch';

export function QuickRepliesScreen() {
  const query = useListQuickRepliesQuery();
  return (
    <ManagedListScreen
      title="Quick replies"
      noun="quick reply"
      description="Saved answers for the whole team. Type / in a conversation to insert one."
      icon={SquareSlash}
      query={query}
      filterItems={filterQuickReplies}
      form={QuickReplyForm}
    >
      {(quickReplies, editItem) => (
        <RowCard>
          {quickReplies.map((quickReply) => (
            <ListRow
              key={quickReply.id}
              label={`/${quickReply.shortcut}`}
              labelColor="primary"
              description={collapseWhitespace(quickReply.body)}
              hasChevron
              onPress={() => editItem(quickReply)}
              style={styles.row}
            />
          ))}
        </RowCard>
      )}
    </ManagedListScreen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
