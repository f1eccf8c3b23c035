import CreditCard from 'lucide-react-native/icons/credit-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareSlash from 'lucide-react-native/icons/square-slash';
import { StyleSheet } from 'react-native';

import { useListQuickRepliesQuery } from '../../../api/replyToolsApi';
import { Chip, ChipRow } from '../../../components/Chip';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { QuickReplySuggestions } from '../../replyTools/components/QuickReplySuggestions';
import { filterQuickReplies, getSlashQuery, insertQuickReply } from '../../replyTools/quickReplySearch';

/** The chips above the message box, or the quick replies that match a slash command in the draft. */
export function ComposerTools({ text, onChangeText, openSheet }) {
  const isOnline = useIsOnline();
  const { data: quickReplies = [] } = useListQuickRepliesQuery();
  const slashQuery = getSlashQuery(text);
  const suggestions = isOnline && slashQuery !== null ? filterQuickReplies(quickReplies, slashQuery) : [];
  const onInsert = ({ body }) => onChangeText(insertQuickReply(text, body));
  if (suggestions.length > 0) return <QuickReplySuggestions quickReplies={suggestions} onChoose={onInsert} />;

  const toolProps = { size: 'small', disabled: !isOnline };
  return (
    <ChipRow contentStyle={styles.tools}>
      <Chip
        label="Ask assistant"
        icon={Sparkles}
        tone="assistant"
        onPress={() => openSheet('askAssistant')}
        {...toolProps}
      />
      <Chip
        label="Quick reply"
        icon={SquareSlash}
        onPress={() => openSheet('quickReplies', { onInsert })}
        {...toolProps}
      />
      <Chip label="Payment" icon={CreditCard} onPress={() => openSheet('paymentLink')} {...toolProps} />
    </ChipRow>
  );
}

const styles = StyleSheet.create({ tools: { paddingHorizontal: 12, paddingVertical: 2 } });
