import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useEntranceStyle } from '../../../hooks/useEntranceStyle';
import { useMemberLabel } from '../../../hooks/useMemberLabel';
import { useIsRecent } from '../../../hooks/useServerTime';
import { createThemedStyles, radius } from '../../../theme';
import { formatTime } from '../../../utils/dates';
import { playSelectionHaptic } from '../../../utils/haptics';
import { SYSTEM_SENDERS } from '../../triage/messageLabels';
import { MEDIA_KINDS, MessageContent } from './MessageContent';
import { MessageFailure } from './MessageFailure';
import { StatusTicks } from './StatusTicks';

const MAX_WIDTH = '82%';
const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'Message actions' }];

function SenderLabel({ message }) {
  const styles = useStyles();
  const memberLabel = useMemberLabel(message.senderMemberId);
  const { label, icon, tone } = SYSTEM_SENDERS[message.senderType] ?? { label: memberLabel, tone: 'primary' };
  return (
    <View style={styles.sender}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export const MessageBubble = memo(function MessageBubble({ message, isGroupStart, isGroupEnd, openSheet }) {
  const styles = useStyles();
  const [isNew] = useState(useIsRecent(message.createdAt));
  const entranceStyle = useEntranceStyle({ trigger: isNew, offsetY: 12 });
  const isOutbound = message.direction === 'out';
  const hasMedia = MEDIA_KINDS.includes(message.kind);

  function showActions() {
    // Every action needs a text.
    if (!message.body) return;
    playSelectionHaptic();
    openSheet('messageActions', { message });
  }

  return (
    <Animated.View
      testID="message"
      style={[
        isOutbound ? styles.outbound : styles.inbound,
        isGroupStart ? styles.groupStart : styles.grouped,
        entranceStyle,
      ]}
    >
      <Pressable
        // A bubble is one element for a screen reader, unless it contains controls.
        accessible={!hasMedia && !message.payment}
        accessibilityActions={LONG_PRESS_ACTIONS}
        onAccessibilityAction={showActions}
        onLongPress={showActions}
        delayLongPress={350}
        style={({ pressed }) => [
          styles.bubble,
          hasMedia && styles.mediaBubble,
          styles[message.senderType],
          isOutbound ? styles.outboundTail : styles.inboundTail,
          pressed && styles.pressed,
        ]}
      >
        {isOutbound && <SenderLabel message={message} />}
        <MessageContent message={message} onLongPress={showActions} />
        {(isGroupEnd || isOutbound) && (
          <View style={styles.footer}>
            <Text variant="caption" color="textSecondary" style={styles.time}>
              {formatTime(message.createdAt)}
            </Text>
            {isOutbound && <StatusTicks status={message.status} />}
          </View>
        )}
      </Pressable>
      {message.status === 'failed' && (
        <MessageFailure message={message} onWindowClosed={() => openSheet('templates')} />
      )}
    </Animated.View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  inbound: { alignItems: 'flex-start' },
  outbound: { alignItems: 'flex-end' },
  groupStart: { marginTop: 8 },
  grouped: { marginTop: 3 },
  bubble: {
    maxWidth: MAX_WIDTH,
    gap: 2,
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: radius.bubble,
  },
  mediaBubble: { width: MAX_WIDTH, maxWidth: 374 },
  inboundTail: { borderBottomLeftRadius: radius.bubbleTail },
  outboundTail: { borderBottomRightRadius: radius.bubbleTail },
  pressed: { opacity: 0.8 },
  contact: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  member: { backgroundColor: colors.primaryContainer },
  assistant: { backgroundColor: colors.assistantContainer },
  automation: { backgroundColor: colors.surfaceMuted },
  sender: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  time: { fontSize: 11, lineHeight: 14 },
}));
