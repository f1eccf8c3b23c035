import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';

/** The senders that are not people. A member's label comes from `useMemberLabel`. */
export const SYSTEM_SENDERS = {
  assistant: { label: 'AI assistant', icon: Sparkles, tone: 'assistant' },
  automation: { label: 'Automation', icon: Zap, tone: 'neutral' },
};

export const KIND_LABELS = {
  image: 'Photo',
  video: 'Video',
  audio: 'Voice note',
  document: 'Document',
  unsupported: 'Unsupported message',
};

/** One line for a conversation's `lastMessage`. */
export function formatPreview(lastMessage) {
  if (!lastMessage) return 'No messages yet';
  const { kind, preview } = lastMessage;
  if (kind === 'image' || kind === 'video') return [KIND_LABELS[kind], preview].filter(Boolean).join(' · ');
  return preview || KIND_LABELS[kind] || 'Empty message';
}
