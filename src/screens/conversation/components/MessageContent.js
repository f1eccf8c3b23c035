import ContactRound from 'lucide-react-native/icons/contact-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareDashed from 'lucide-react-native/icons/message-square-dashed';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import Sticker from 'lucide-react-native/icons/sticker';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { LinkedText } from '../../../components/LinkedText';
import { Text } from '../../../components/Text';
import { MediaMessageContent } from '../../media/components/MediaMessageContent';
import { PaymentMessageCard } from '../../payments/components/PaymentMessageCard';

export const MEDIA_KINDS = ['image', 'video', 'audio', 'document'];
const CONTACT_CARD = { label: 'Contact card', icon: ContactRound };
const UNKNOWN_KIND = { label: 'This message', icon: MessageSquareDashed };
const UNSUPPORTED_KINDS = new Map([
  ['sticker', { label: 'Sticker', icon: Sticker }],
  ['location', { label: 'Location', icon: MapPin }],
  ['contact', CONTACT_CARD],
  ['contacts', CONTACT_CARD],
  ['reaction', { label: 'Reaction', icon: SmilePlus }],
]);

function UnsupportedNotice({ originalKind }) {
  const { label, icon } = UNSUPPORTED_KINDS.get(originalKind) ?? UNKNOWN_KIND;
  return (
    <View style={styles.notice}>
      <Icon icon={icon} size={16} color="textMuted" />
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
