import { QuickRepliesScreen } from './QuickRepliesScreen';
import { TagsScreen } from './TagsScreen';
import { TemplatesScreen } from './TemplatesScreen';

export const replyToolRoutes = {
  QuickReplies: QuickRepliesScreen,
  Templates: TemplatesScreen,
  Tags: TagsScreen,
};
