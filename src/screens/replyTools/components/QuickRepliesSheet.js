import SquareSlash from 'lucide-react-native/icons/square-slash';

import { useListQuickRepliesQuery } from '../../../api/replyToolsApi';
import { QueryContent } from '../../../components/QueryContent';
import { SearchableItems } from '../../../components/SearchableItems';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { collapseWhitespace } from '../collapseWhitespace';
import { filterQuickReplies } from '../quickReplySearch';
import { EditablePicker, EditableRow } from './EditablePicker';
import { QuickReplyForm } from './QuickReplyForm';

const EMPTY_STATE = {
  icon: SquareSlash,
  title: 'No quick replies yet',
  message: 'Save an answer that you often give, then insert it by typing /.',
};

function QuickReplyList({ quickReplies, onChoose, onEdit }) {
  return (
    <SearchableItems
      items={quickReplies}
      subject="quick replies"
      filterItems={filterQuickReplies}
      minItemCount={1}
      hasSearchMargin
    >
      {(matches) =>
        matches.map((quickReply) => (
          <EditableRow
            key={quickReply.id}
            row={SheetRow}
            item={quickReply}
            label={`/${quickReply.shortcut}`}
            labelColor="primary"
            description={collapseWhitespace(quickReply.body)}
            onPress={() => onChoose(quickReply)}
            onEdit={onEdit}
          />
        ))
      }
    </SearchableItems>
  );
}

export function QuickRepliesSheet({ isOpen, onInsert, onClose }) {
  const query = useListQuickRepliesQuery();

  function chooseQuickReply(quickReply) {
    onInsert(quickReply);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Quick replies" onClose={onClose}>
      <EditablePicker noun="quick reply" form={QuickReplyForm}>
        {(editItem) => (
          <QueryContent query={query} subject="quick replies" emptyState={EMPTY_STATE}>
            {(quickReplies) => (
              <QuickReplyList quickReplies={quickReplies} onChoose={chooseQuickReply} onEdit={editItem} />
            )}
          </QueryContent>
        )}
      </EditablePicker>
    </Sheet>
  );
}
