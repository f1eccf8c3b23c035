import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { StageSheet } from '../../leads/components/StageSheet';
import { STAGES } from '../../leads/stages';

/** The link to the conversation, and the stage menu. */
export function ContactShortcuts({ lead }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { conversationId } = lead;
  const stageLabel = STAGES[lead.stage].label;
  return (
    <View style={styles.shortcuts}>
      <Button
        label="Open conversation"
        icon={MessageSquareMore}
        size="small"
        onPress={() => navigation.navigate('Conversation', { conversationId }, { pop: true })}
        style={styles.button}
      />
      <Button
        label={stageLabel}
        aria-label={`Stage: ${stageLabel}`}
        icon={ChevronDown}
        variant="secondary"
        size="small"
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, styles.trailingIcon]}
      />
      <StageSheet isOpen={isSheetOpen} lead={lead} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minHeight: 48, minWidth: '45%' },
  trailingIcon: { flexDirection: 'row-reverse' },
});
