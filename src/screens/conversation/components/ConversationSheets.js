import { AskAssistantSheet } from '../../assistant/components/AskAssistantSheet';
import { CorrectAnswerSheet } from '../../assistant/components/CorrectAnswerSheet';
import { PauseAssistantSheet } from '../../assistant/components/PauseAssistantSheet';
import { TeachSheet } from '../../assistant/components/TeachSheet';
import { AttachSheet } from '../../media/components/AttachSheet';
import { PaymentLinkSheet } from '../../payments/components/PaymentLinkSheet';
import { QuickRepliesSheet } from '../../replyTools/components/QuickRepliesSheet';
import { TemplatesSheet } from '../../replyTools/components/TemplatesSheet';
import { AssignSheet } from '../../triage/components/AssignSheet';
import { TagsSheet } from '../../triage/components/TagsSheet';
import { ConversationMenuSheet } from './ConversationMenuSheet';
import { MessageActionsSheet } from './MessageActionsSheet';
import { NotesSheet } from './NotesSheet';

// Each takes `{isOpen, conversation, openSheet, onClose}` and the parameters given to `openSheet(name, params)`.
const SHEETS = {
  menu: ConversationMenuSheet,
  messageActions: MessageActionsSheet,
  notes: NotesSheet,
  quickReplies: QuickRepliesSheet,
  templates: TemplatesSheet,
  attach: AttachSheet,
  paymentLink: PaymentLinkSheet,
  askAssistant: AskAssistantSheet,
  pauseAssistant: PauseAssistantSheet,
  correctAnswer: CorrectAnswerSheet,
  teach: TeachSheet,
  assign: ({ conversation, ...props }) => <AssignSheet conversations={[conversation]} {...props} />,
  tags: ({ conversation, ...props }) => <TagsSheet conversations={[conversation]} {...props} />,
};

/** A sheet is mounted from the first time that it opens, so opening a conversation mounts none. */
export function ConversationSheets({ conversation, sheet, openSheet, closeSheet }) {
  return Object.entries(sheet.params).map(([name, params]) => {
    const SheetComponent = SHEETS[name];
    return (
      <SheetComponent
        key={name}
        isOpen={sheet.name === name}
        conversation={conversation}
        openSheet={openSheet}
        onClose={closeSheet}
        {...params}
      />
    );
  });
}
