import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useIsBefore } from '../../../hooks/useServerTime';
import { selectIsAdmin } from '../../../store/directory/selectors';
import { appendDraftText } from '../../../store/drafts/thunks';
import { getWindowEnd } from '../../../utils/replyWindow';
import { useSaveLearning } from '../hooks/useSaveLearning';
import { AnswerQuote } from './AnswerQuote';
import { LearningForm } from './LearningForm';

function SavedNotice({ conversation, answer, onClose }) {
  const dispatch = useDispatch();
  const isAdmin = useSelector(selectIsAdmin);
  const isWindowOpen = useIsBefore(getWindowEnd(conversation));

  function addToDraft() {
    dispatch(appendDraftText(conversation.id, answer));
    onClose();
  }

  return (
    <View style={styles.notice}>
      <View role="status" aria-live="polite" style={styles.summary}>
        <IconTile icon={CircleCheck} tone="success" size={44} />
        <View style={styles.texts}>
          <Text variant="headline">Saved for review</Text>
          <Text variant="secondary" color="textSecondary">
            {isAdmin
              ? 'Approve it in Settings, under Learnings, and the assistant will use it.'
              : 'The assistant will use it once an admin approves it.'}
          </Text>
        </View>
      </View>
      <AnswerQuote label="Your answer" text={answer} tone="success" />
      {isWindowOpen && <Button label="Put it in my reply" onPress={addToDraft} />}
      <Button label="Done" variant="secondary" onPress={onClose} />
    </View>
  );
}

/** Saves a pending learning from a conversation, then offers its answer as a reply to the customer. */
export function NewLearningForm({ conversation, sourceMessageId, question, context, onClose }) {
  const saveLearning = useSaveLearning(sourceMessageId);
  const [learning, setLearning] = useState(null);

  if (learning) return <SavedNotice conversation={conversation} answer={learning.answer} onClose={onClose} />;
  return (
    <LearningForm
      question={question}
      context={context}
      submitLabel="Save for review"
      onSubmit={async (values) => setLearning(await saveLearning(values))}
    />
  );
}

const styles = StyleSheet.create({
  notice: { gap: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
