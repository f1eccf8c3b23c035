import MessageSquareDashed from 'lucide-react-native/icons/message-square-dashed';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { LinkedText } from '../../../components/LinkedText';
import { Text } from '../../../components/Text';
import { MediaMessageContent } from '../../media/components/MediaMessageContent';
import { PaymentMessageCard } from '../../payments/components/PaymentMessageCard';

export const MEDIA_KINDS = ['image', 'video', 'audio', 'document'];
const UNSUPPORTED_LABELS = {
  sticker: 'Sticker',
  location: 'Location',
  contact: 'Contact card',
  contacts: 'Contact card',
  reaction: 'Reaction',
};

function UnsupportedNotice({ originalKind }) {
  const label = Object.hasOwn(UNSUPPORTED_LABELS, originalKind)
    ? UNSUPPORTED_LABELS[originalKind]
    : 'This message';
  return (
    <View style={styles.notice}>
      <Icon icon={MessageSquareDashed} size={16} color="textMuted" />
      <Text
        variant="secondary"
        color="textMuted"
        style={styles.noticeText}
      >{`${label} can't be shown in Foyer`}</Text>
    </View>
  );
}

export function MessageContent({ message, onLongPress }) {
  const { kind, body } = message;
  if (kind === 'payment_link' && message.payment)
    return <PaymentMessageCard message={message} onLongPress={onLongPress} />;
  return (
    <>
      {MEDIA_KINDS.includes(kind) && <MediaMessageContent message={message} onLongPress={onLongPress} />}
      {kind === 'unsupported' && <UnsupportedNotice originalKind={message.originalKind} />}
      {Boolean(body) && <LinkedText text={body} onLongPress={onLongPress} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 2 },
  noticeText: { flexShrink: 1 },
});
