import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import { Badge, TagBadge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { AttentionBadge } from '../../triage/components/AttentionBadge';

export function AssigneeLabel({ assignee }) {
  if (!assignee) return null;
  return (
    <View style={styles.assignee}>
      <Icon icon={UserRound} size={12} color="textMuted" />
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.badge}>
        {assignee}
      </Text>
    </View>
  );
}

/** One line: the most urgent status, the tags that fit, and the assignee. */
export function RowBadges({ attentionReason, description }) {
  const badgeLimit = useIsNarrow() ? 1 : 2;
  const { tags, assignee, hasFailure, windowWarning } = description;
  const [statusBadge] = [
    hasFailure && (
      <Badge key="failure" label="Not sent" tone="error" icon={CircleAlert} style={styles.badge} />
    ),
    attentionReason && <AttentionBadge key="attention" reason={attentionReason} style={styles.badge} />,
    windowWarning && <Badge key="window" label={windowWarning} icon={Clock} style={styles.badge} />,
  ].filter(Boolean);

  // A status must not be truncated, so it shares the line with a tag only when nothing else is on it.
  const tagLimitBesideStatus = assignee || tags.length > 1 ? 0 : badgeLimit - 1;
  const visibleTags = tags.slice(0, statusBadge ? tagLimitBesideStatus : badgeLimit);
  const hiddenTagCount = tags.length - visibleTags.length;
  return (
    <View style={styles.line}>
      <View style={styles.badges}>
        {statusBadge}
        {visibleTags.map((tag) => (
          <TagBadge key={tag.id} tag={tag} style={styles.badge} />
        ))}
        {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
      </View>
      <AssigneeLabel assignee={assignee} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 2 },
  badges: { flex: 1, flexDirection: 'row', gap: 6, overflow: 'hidden' },
  badge: { flexShrink: 1 },
  assignee: { maxWidth: '30%', flexDirection: 'row', alignItems: 'center', gap: 3 },
});
