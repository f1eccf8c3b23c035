import { useNavigation } from '@react-navigation/native';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';

import { Button } from '../../../components/Button';

export function ConversationButton({ conversationId }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Open conversation"
      icon={MessageSquareMore}
      onPress={() => navigation.navigate('Conversation', { conversationId }, { pop: true })}
    />
  );
}
