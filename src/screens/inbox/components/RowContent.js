import Check from 'lucide-react-native/icons/check';
import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { CountBadge } from '../../../components/CountBadge';
import { HighlightedText } from '../../../components/HighlightedText';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createThemedStyles, radius, SCREEN_PADDING } from '../../../theme';
import { formatPhone } from '../../../utils/names';
import { findNameRange, findPhoneRange } from '../../../utils/search';
import { AssigneeLabel, RowBadges } from './RowBadges';

function PreviewLine({ sender, preview, isUnread }) {
  const styles = useStyles();
  return (
    <>
      {sender?.icon && <Icon icon={sender.icon} size={14} color={sender.tone} />}
      <Text
        variant="secondary"
        color={isUnread ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.fill}
      >
        {sender && (
          <Text variant="secondary" weight="semibold" color={sender.tone}>{`${sender.label}: `}</Text>
        )}
        {preview}
      </Text>
    </>
  );
}

/** A match in the number replaces the preview, so that the row shows why it matched. */
function findHighlights({ contactName, contactPhone }, query) {
  if (!query) return {};
  const nameRange = findNameRange(contactName, query);
  if (nameRange) return { titleRange: nameRange };
  const phone = formatPhone(contactPhone);
  const phoneRange = findPhoneRange(phone, query);
  return contactName ? { phone, phoneRange } : { titleRange: phoneRange };
}

export function RowContent({ conversation, description, searchQuery, isSelected }) {
  const styles = useStyles();
  const isUnread = conversation.unreadCount > 0;
  const { tags, hasFailure, windowWarning } = description;
  const hasBadges = Boolean(conversation.attentionReason || hasFailure || windowWarning || tags.length);
  const { titleRange, phone, phoneRange } = findHighlights(conversation, searchQuery);

  return (
    <View style={styles.row}>
      {isSelected ? (
        <View style={styles.checkmark}>
          <Icon icon={Check} size={24} color="onPrimary" strokeWidth={2.6} />
        </View>
      ) : (
        <Avatar name={conversation.contactName} />
      )}
      <View style={styles.body}>
        <View style={styles.line}>
          <HighlightedText
            text={description.title}
            range={titleRange}
            variant="headline"
            weight={isUnread ? 'bold' : 'semibold'}
            numberOfLines={1}
            style={styles.fill}
          />
          <Text
            variant="caption"
            weight={isUnread ? 'semibold' : 'medium'}
            color={isUnread ? 'primary' : 'textMuted'}
          >
            {description.time}
          </Text>
        </View>
        <View style={styles.line}>
          {phoneRange ? (
            <HighlightedText
              text={phone}
              range={phoneRange}
              variant="secondary"
              color="textSecondary"
              style={styles.fill}
            />
          ) : (
            <PreviewLine sender={description.sender} preview={description.preview} isUnread={isUnread} />
          )}
          {!hasBadges && <AssigneeLabel assignee={description.assignee} />}
          {conversation.pinned && <Icon icon={Pin} size={15} color="textMuted" />}
          <CountBadge count={conversation.unreadCount} />
        </View>
        {hasBadges && <RowBadges attentionReason={conversation.attentionReason} description={description} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: SCREEN_PADDING },
  checkmark: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  body: {
    flex: 1,
    minHeight: 76,
    justifyContent: 'center',
    gap: 3,
    paddingVertical: 12,
    paddingRight: SCREEN_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 5 },
  fill: { flex: 1, textAlign: 'left' },
}));
