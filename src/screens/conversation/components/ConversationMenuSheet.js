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

import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getContactTitle } from '../../../utils/names';
import { useTriageActions } from '../../triage/hooks/useTriageActions';

export function ConversationMenuSheet({ isOpen, conversation, openSheet, onClose }) {
  const navigation = useNavigation();
  const triage = useTriageActions();
  const isOnline = useIsOnline();
  const { pinned, archived, needsAttention, contactId } = conversation;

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
    { label: 'Assign', icon: UserRoundPlus, onPress: () => openSheet('assign') },
    { label: 'Tags', icon: TagIcon, onPress: () => openSheet('tags') },
    { label: 'Notes', icon: StickyNote, tone: 'note', disabled: false, onPress: () => openSheet('notes') },
    { label: 'Pause assistant', icon: Pause, tone: 'assistant', onPress: () => openSheet('pauseAssistant') },
    { label: 'Teach assistant', icon: Lightbulb, tone: 'assistant', onPress: () => openSheet('teach') },
    {
      label: 'Contact',
      icon: ContactRound,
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
        <SheetRow key={item.label} disabled={!isOnline} {...item} />
      ))}
    </Sheet>
  );
}
