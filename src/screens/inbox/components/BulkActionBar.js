import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import TagIcon from 'lucide-react-native/icons/tag';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';

import { BottomBar, BottomBarItem } from '../../../components/BottomBar';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { AssignSheet } from '../../triage/components/AssignSheet';
import { TagsSheet } from '../../triage/components/TagsSheet';
import { useTriageActions } from '../../triage/hooks/useTriageActions';

export function BulkActionBar({ selection, isArchive }) {
  const { conversations, clearSelection } = selection;
  const triage = useTriageActions();
  const isOnline = useIsOnline();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  function createPressHandler(action, ...actionArguments) {
    return () => {
      action(conversations, ...actionArguments);
      clearSelection();
    };
  }

  const items = [
    { title: 'Assign', icon: UserRoundPlus, onPress: () => setSheetName('assign') },
    { title: 'Tag', icon: TagIcon, onPress: () => setSheetName('tags') },
    isArchive
      ? { title: 'Unarchive', icon: ArchiveRestore, onPress: createPressHandler(triage.setArchived, false) }
      : { title: 'Archive', icon: Archive, onPress: createPressHandler(triage.setArchived, true) },
    conversations.some(({ unreadCount }) => unreadCount > 0)
      ? { title: 'Mark read', icon: CheckCheck, onPress: createPressHandler(triage.markRead) }
      : { title: 'Mark unread', icon: MessageSquareDot, onPress: createPressHandler(triage.markUnread) },
  ];
  if (conversations.some(({ needsAttention }) => needsAttention)) {
    items.push({
      title: 'Handled',
      label: 'Mark handled',
      icon: CircleCheck,
      onPress: createPressHandler(triage.markHandled),
    });
  }

  return (
    <>
      <BottomBar role="toolbar" aria-label="Selected conversations">
        {items.map((item) => (
          <BottomBarItem key={item.title} color="primary" disabled={!isOnline} {...item} />
        ))}
      </BottomBar>
      <AssignSheet
        isOpen={sheetName === 'assign'}
        conversations={conversations}
        onClose={closeSheet}
        onAssigned={clearSelection}
      />
      <TagsSheet isOpen={sheetName === 'tags'} conversations={conversations} onClose={closeSheet} />
    </>
  );
}
