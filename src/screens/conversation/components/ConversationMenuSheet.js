import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ContactRound from 'lucide-react-native/icons/contact-round';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Pause from 'lucide-react-native/icons/pause';
import Pin from 'lucide-react-native/icons/pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TagIcon from 'lucide-react-native/icons/tag';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMemberLabel } from '../../../hooks/useMemberLabel';
import { selectTagsById } from '../../../store/directory/selectors';
import { getContactTitle } from '../../../utils/names';
import { useTriageActions } from '../../triage/hooks/useTriageActions';

/** `value` is the current state of what the row edits. */
function MenuRow({ value, ...props }) {
  const trailing = Boolean(value) && (
    <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.value}>
      {value}
    </Text>
  );
  return <SheetRow accessibilityHint={value} trailing={trailing} {...props} />;
}

export function ConversationMenuSheet({ isOpen, conversation, openSheet, onClose }) {
  const navigation = useNavigation();
  const triage = useTriageActions();
  const isOnline = useIsOnline();
  const { pinned, archived, needsAttention, contactId, assigneeId, tagIds } = conversation;
  const assigneeLabel = useMemberLabel(assigneeId) ?? 'Nobody';
  const tagsById = useSelector(selectTagsById);
  const tagNames = tagIds
    .flatMap((id) => tagsById[id]?.name ?? [])
    .sort()
    .join(', ');

  function createClosingHandler(action) {
    return () => {
      onClose();
      action();
    };
  }

  // Leaving first: a conversation that stays on screen would be marked read again.
  function markUnread() {
    navigation.goBack();
    triage.markUnread([conversation]);
  }

  function toggleArchived() {
    if (!archived) navigation.goBack();
    triage.setArchived([conversation], !archived);
  }

  const items = [
    needsAttention && {
      label: 'Mark handled',
      icon: CircleCheck,
      tone: 'success',
      onPress: createClosingHandler(() => triage.markHandled([conversation])),
    },
    { label: 'Assign', value: assigneeLabel, icon: UserRoundPlus, onPress: () => openSheet('assign') },
    { label: 'Tags', value: tagNames, icon: TagIcon, onPress: () => openSheet('tags') },
    { label: 'Notes', icon: StickyNote, tone: 'note', disabled: false, onPress: () => openSheet('notes') },
    { label: 'Pause assistant', icon: Pause, tone: 'assistant', onPress: () => openSheet('pauseAssistant') },
    { label: 'Teach assistant', icon: Lightbulb, tone: 'assistant', onPress: () => openSheet('teach') },
    {
      label: 'Contact',
      icon: ContactRound,
      disabled: false,
      onPress: createClosingHandler(() => navigation.navigate('Contact', { contactId }, { pop: true })),
    },
    {
      label: 'Mark unread',
      icon: MessageSquareDot,
      tone: 'neutral',
      onPress: createClosingHandler(markUnread),
    },
    {
      label: pinned ? 'Unpin' : 'Pin',
      icon: Pin,
      tone: 'neutral',
      onPress: createClosingHandler(() => triage.setPinned([conversation], !pinned)),
    },
    {
      label: archived ? 'Unarchive' : 'Archive',
      icon: Archive,
      tone: 'neutral',
      onPress: createClosingHandler(toggleArchived),
    },
  ].filter(Boolean);

  return (
    <Sheet isOpen={isOpen} title={getContactTitle(conversation)} onClose={onClose}>
      {items.map((item) => (
        <MenuRow key={item.label} disabled={!isOnline} {...item} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
