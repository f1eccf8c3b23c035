import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { BackButton } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMemberLabel } from '../../../hooks/useMemberLabel';
import { useServerTime } from '../../../hooks/useServerTime';
import { selectMemberId } from '../../../store/session/selectors';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, SCREEN_PADDING } from '../../../theme';
import { getContactTitle } from '../../../utils/names';
import { formatWindowTimeLeft } from '../../../utils/replyWindow';
import { AssistantStatusChip } from '../../assistant/components/AssistantStatusChip';
import { useTriageActions } from '../../triage/hooks/useTriageActions';

const AVATAR_SIZE = 40;
const LINK_HIT_SLOP = { top: 14, bottom: 14, left: 8, right: 16 };

function AssigneeLine({ conversation }) {
  const styles = useStyles();
  const memberId = useSelector(selectMemberId);
  const assigneeLabel = useMemberLabel(conversation.assigneeId);
  const isOnline = useIsOnline();
  const { setAssignee } = useTriageActions();
  const textProps = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

  if (assigneeLabel) {
    return (
      <Text
        color="textMuted"
        {...textProps}
      >{`Assigned to ${conversation.assigneeId === memberId ? 'you' : assigneeLabel}`}</Text>
    );
  }
  return (
    <View style={styles.assignee}>
      <Text color="textMuted" {...textProps}>
        Unassigned ·
      </Text>
      <Touchable
        label="Assign to me"
        hitSlop={LINK_HIT_SLOP}
        disabled={!isOnline}
        onPress={() => setAssignee([conversation], memberId, 'you')}
      >
        <Text color="primary" weight="bold" {...textProps}>
          Assign to me
        </Text>
      </Touchable>
    </View>
  );
}

export function ConversationHeader({ conversation, openSheet }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const timeLeft = useServerTime((now) => formatWindowTimeLeft(conversation, now));

  return (
    <View style={[styles.header, { paddingTop: insets.top + 8 }]}>
      <View style={styles.titleLine}>
        <BackButton />
        <Touchable
          label="Open contact"
          onPress={() => navigation.navigate('Contact', { contactId: conversation.contactId }, { pop: true })}
          style={styles.avatar}
        >
          <Avatar name={conversation.contactName} size={AVATAR_SIZE} />
        </Touchable>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="headline"
            align="left"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {getContactTitle(conversation)}
          </Text>
          <AssigneeLine conversation={conversation} />
        </View>
        <IconButton label="Conversation menu" icon={EllipsisVertical} onPress={() => openSheet('menu')} />
      </View>
      <View style={styles.statusLine}>
        <AssistantStatusChip conversation={conversation} onPress={() => openSheet('pauseAssistant')} />
        {timeLeft && (
          <View style={styles.timeLeft}>
            <Icon icon={Clock} size={13} color="textMuted" />
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {timeLeft}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  titleLine: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  avatar: { padding: (MIN_TARGET_SIZE - AVATAR_SIZE) / 2 },
  titles: { flex: 1, marginLeft: 6 },
  assignee: { flexDirection: 'row', gap: 4 },
  statusLine: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
  },
  timeLeft: { flexDirection: 'row', alignItems: 'center', gap: 4, marginLeft: 'auto' },
}));
