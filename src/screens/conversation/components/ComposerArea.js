import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsBefore } from '../../../hooks/useServerTime';
import { createThemedStyles } from '../../../theme';
import { getContactShortName } from '../../../utils/names';
import { getWindowEnd } from '../../../utils/replyWindow';
import { Composer } from './Composer';
import { SavedDraft } from './SavedDraft';

// Keeps a sentence that starts with an Arabic or Hebrew name in left-to-right order.
const LEFT_TO_RIGHT_MARK = '\u200e';

function ClosedWindowNotice({ conversation, onPress }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const reason = conversation.lastInboundAt ? 'last wrote more than 24 hours ago' : "hasn't written yet";
  return (
    <View style={styles.notice}>
      <SavedDraft conversationId={conversation.id} />
      <Text
        variant="secondary"
        color="textSecondary"
        align="center"
      >{`${LEFT_TO_RIGHT_MARK}${getContactShortName(conversation)} ${reason}.`}</Text>
      <Button
        label="Window closed – send template"
        icon={LayoutTemplate}
        disabled={!isOnline}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

/** The composer while the reply window is open, and the template button from the moment that it closes. */
export function ComposerArea({ conversation, openSheet }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWindowOpen = useIsBefore(getWindowEnd(conversation));
  return (
    <View style={[styles.area, { paddingBottom: insets.bottom + 8 }]}>
      {isWindowOpen ? (
        <Composer conversation={conversation} openSheet={openSheet} />
      ) : (
        <ClosedWindowNotice conversation={conversation} onPress={() => openSheet('templates')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  // The label fits one line at 320 points.
  button: { paddingHorizontal: 4 },
  notice: { gap: 10, paddingHorizontal: 12, paddingTop: 12 },
}));
