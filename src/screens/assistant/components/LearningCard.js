import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useMemberLabel } from '../../../hooks/useMemberLabel';
import { useServerTime } from '../../../hooks/useServerTime';
import { formatDay, formatDuration } from '../../../utils/dates';
import { AnswerQuote } from './AnswerQuote';
import { LearningActions } from './LearningActions';

const KIND_BADGES = {
  correction: { label: 'Correction', icon: Pencil },
  fact: { label: 'New fact', icon: Lightbulb },
};
const ANSWER_QUOTES = {
  pending: { label: 'It should say', tone: 'success' },
  approved: { label: 'It says', tone: 'success' },
  rejected: { label: 'Not in use', tone: 'neutral' },
};

function formatAge(timestamp, now) {
  const day = formatDay(timestamp, now);
  return day === 'Today' ? `${formatDuration(timestamp, now)} ago` : day;
}

function ReviewLine({ learning }) {
  const reviewerLabel = useMemberLabel(learning.reviewedBy) ?? 'an admin';
  const age = useServerTime((now) => formatAge(learning.statusChangedAt, now));
  const verb = learning.status === 'approved' ? 'Approved' : 'Rejected';
  const outcome = learning.supersededById
    ? 'Replaced by a newer answer'
    : `${verb} by ${reviewerLabel === 'You' ? 'you' : reviewerLabel}`;
  return <Text variant="caption" color="textMuted">{`${outcome} · ${age}`}</Text>;
}

export function LearningCard({ learning, onEdit }) {
  const { question, answer, originalAnswer, replacesQuestion, status } = learning;
  const authorLabel = useMemberLabel(learning.createdBy);
  const age = useServerTime((now) => formatAge(learning.createdAt, now));

  return (
    <Card testID="learning" style={styles.card}>
      <View style={styles.header}>
        <Badge tone="assistant" {...KIND_BADGES[originalAnswer ? 'correction' : 'fact']} />
        <Text variant="caption" color="textMuted">
          {[authorLabel, age].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text role="heading" variant="headline">
        {question}
      </Text>
      {Boolean(originalAnswer) && status === 'pending' && (
        <AnswerQuote label="The assistant said" text={originalAnswer} />
      )}
      <AnswerQuote {...ANSWER_QUOTES[status]} text={answer} />
      {replacesQuestion && (
        <Text
          variant="caption"
          color="textMuted"
        >{`Approving replaces the answer to “${replacesQuestion}”`}</Text>
      )}
      {status !== 'pending' && <ReviewLine learning={learning} />}
      <LearningActions key={learning.id} learning={learning} onEdit={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
