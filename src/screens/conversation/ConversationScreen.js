import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { Screen, StackHeader } from '../../components/Screen';
import { useSheetState } from '../../hooks/useSheetState';
import { createThemedStyles } from '../../theme';
import { AssistantActivity } from '../assistant/components/AssistantActivity';
import { ComposerArea } from './components/ComposerArea';
import { ConversationHeader } from './components/ConversationHeader';
import { ConversationSheets } from './components/ConversationSheets';
import { Timeline } from './components/Timeline';
import { TimelinePlaceholder } from './components/TimelinePlaceholder';
import { TypingIndicator } from './components/TypingIndicator';
import { useOpenConversation } from './hooks/useOpenConversation';

function LoadedConversation({ conversation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sheet, openSheet, closeSheet } = useSheetState();

  return (
    // The keyboard covers the bottom inset, which the composer already pads.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <ConversationHeader conversation={conversation} openSheet={openSheet} />
      <ConnectionBanner style={styles.banner} />
      <View style={styles.timeline}>
        <Timeline conversation={conversation} openSheet={openSheet} />
      </View>
      <TypingIndicator conversationId={conversation.id} />
      <AssistantActivity conversation={conversation} openSheet={openSheet} />
      <ComposerArea conversation={conversation} openSheet={openSheet} />
      <ConversationSheets
        conversation={conversation}
        sheet={sheet}
        openSheet={openSheet}
        closeSheet={closeSheet}
      />
    </KeyboardAvoidingView>
  );
}

export function ConversationScreen({ navigation, route }) {
  const { conversationId } = route.params;
  const { conversation, isDeleted } = useOpenConversation(conversationId);
  if (conversation) return <LoadedConversation conversation={conversation} />;

  return (
    <Screen header={<StackHeader />}>
      {isDeleted ? (
        <EmptyState
          icon={MessageSquareOff}
          tone="neutral"
          title="This conversation is gone"
          message="Someone on your team deleted the contact."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      ) : (
        <TimelinePlaceholder conversationId={conversationId} />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginTop: 8 },
  timeline: { flex: 1 },
}));
