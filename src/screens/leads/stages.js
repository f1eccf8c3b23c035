import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { formatQuantity } from '../../utils/formatCount';

/** In funnel order, keyed by the server's `stage`. */
export const STAGES = {
  new: {
    label: 'New',
    tone: 'primary',
    icon: UserRoundPlus,
    emptyTitle: 'No new leads',
    emptyMessage: 'Anyone who writes to your studio for the first time shows up here.',
  },
  contacted: {
    label: 'Contacted',
    tone: 'assistant',
    icon: MessageSquareMore,
    emptyTitle: 'Nobody contacted yet',
    emptyMessage: "Move a lead here once you've been in touch.",
  },
  trial_booked: {
    label: 'Trial Booked',
    tone: 'warning',
    icon: CalendarCheck,
    emptyTitle: 'No trials booked',
    emptyMessage: 'Move a lead here when they book their first class.',
  },
  converted: {
    label: 'Converted',
    tone: 'success',
    icon: BadgeCheck,
    emptyTitle: 'Nobody converted yet',
    emptyMessage: 'Move a lead here when they become a paying customer.',
  },
  lost: {
    label: 'Lost',
    tone: 'neutral',
    icon: UserRoundX,
    emptyTitle: 'No lost leads',
    emptyMessage: 'Move a lead here when they decide not to join.',
  },
};

export function formatTimeInStage(stageChangedAt, now) {
  const dayCount = differenceInCalendarDays(now, stageChangedAt);
  return dayCount <= 0 ? 'Today' : `${formatQuantity(dayCount, 'day')} in stage`;
}
