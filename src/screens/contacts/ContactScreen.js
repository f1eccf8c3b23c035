import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Screen, ScreenScrollView, StackHeader } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate } from '../../utils/dates';
import { getSourceLabel } from '../leads/sources';
import { PaymentHistory } from '../payments/components/PaymentHistory';
import { ContactDetails } from './components/ContactDetails';
import { ContactLoader } from './components/ContactLoader';
import { ContactProfile } from './components/ContactProfile';
import { ConversationButton } from './components/ConversationButton';
import { RemovalActions } from './components/RemovalActions';

function ContactContent({ contact }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const creationDate = useServerTime((now) => formatDate(contact.createdAt, now));
  const openEditor = () => navigation.navigate('EditContact', { contactId: contact.id });
  const editButton = <Button label="Edit" variant="text" disabled={!isOnline} onPress={openEditor} />;

  return (
    <Screen header={<StackHeader action={editButton} />}>
      <ScreenScrollView>
        <ContactProfile contact={contact} />
        <ConversationButton conversationId={contact.lead.conversationId} />
        <ContactDetails contact={contact} onEdit={openEditor} />
        <PaymentHistory contactId={contact.id} />
        <RemovalActions contact={contact} />
        <Text variant="caption" color="textMuted" align="center">
          {`${getSourceLabel(contact.lead.source)} · added ${creationDate}`}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

export function ContactScreen({ route }) {
  return <ContactLoader contactId={route.params.contactId} Content={ContactContent} />;
}
