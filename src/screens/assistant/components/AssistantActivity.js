import Hand from 'lucide-react-native/icons/hand';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createThemedStyles, MIN_TARGET_SIZE, radius } from '../../../theme';
import { useAssistantActivity } from '../hooks/useAssistantActivity';
import { useQuestion } from '../hooks/useQuestion';

const REASON_MESSAGES = {
  unknown_answer: "The assistant doesn't know this yet",
  person_requested: 'The customer asked for a person',
  unreadable_message: 'The assistant can only read text',
  reply_limit: 'The assistant stopped after 10 replies in 10 minutes',
  model_failed: "The assistant couldn't write a reply",
  payment_link_failed: "The assistant couldn't create the payment link",
  timed_out: 'The assistant took too long and sent nothing',
  nothing_to_answer: 'The assistant found no question to answer',
  already_answered: 'Another reply went out first',
  assistant_paused: 'The assistant was paused before it replied',
  window_closed: 'The reply window closed before the assistant replied',
};

function TeachButton({ conversationId, openSheet }) {
  const question = useQuestion(conversationId);
  const isOnline = useIsOnline();
  return (
    <Button
      label="Teach"
      variant="text"
      size="small"
      disabled={!isOnline}
      onPress={() => openSheet('teach', { question })}
    />
  );
}

function ActivityBar({ leading, message, children }) {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.bar}>
      {leading}
      <Text variant="secondary" weight="medium" color="assistant" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

/** A spinner while the assistant writes a requested reply, and the reason when no reply comes. */
export function AssistantActivity({ conversation, openSheet }) {
  const { isWriting, reason, dismissReason } = useAssistantActivity(conversation);

  if (isWriting) {
    const spinner = <Spinner color="assistant" label="Waiting for the assistant" />;
    return <ActivityBar leading={spinner} message="The assistant is writing…" />;
  }
  if (!reason) return null;
  return (
    <ActivityBar leading={<Icon icon={Hand} size={18} color="assistant" />} message={REASON_MESSAGES[reason]}>
      {reason === 'unknown_answer' && <TeachButton conversationId={conversation.id} openSheet={openSheet} />}
      <IconButton
        label="Dismiss assistant notice"
        icon={X}
        size={18}
        color="textSecondary"
        onPress={dismissReason}
      />
    </ActivityBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 12,
    marginBottom: 8,
    paddingLeft: 12,
    borderRadius: radius.button,
    backgroundColor: colors.assistantContainer,
  },
  message: { flex: 1, paddingHorizontal: 8, paddingVertical: 8 },
}));
