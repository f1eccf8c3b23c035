import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useMemberLabel } from '../../../hooks/useMemberLabel';
import { selectTypingMemberIds } from '../../../store/typing/slice';
import { SCREEN_PADDING } from '../../../theme';

/** Names the teammates who are writing a reply, so that the customer does not get two. */
export function TypingIndicator({ conversationId }) {
  const memberIds = useSelector((state) => selectTypingMemberIds(state, conversationId), shallowEqual);
  const firstName = useMemberLabel(memberIds[0]);
  const secondName = useMemberLabel(memberIds[1]);
  if (!firstName) return null;

  const others = memberIds.length > 2 ? `${memberIds.length - 1} others` : secondName;
  return (
    <View aria-live="polite" style={styles.line}>
      <Icon icon={PenLine} size={13} color="primary" />
      <Text variant="caption" weight="semibold" color="primary" style={styles.text}>
        {others ? `${firstName} and ${others} are typing…` : `${firstName} is typing…`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 8,
  },
  text: { flexShrink: 1 },
});
