import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/ToastProvider';
import { selectDraftText } from '../../../store/drafts/selectors';
import { appendDraftText, setDraftText } from '../../../store/drafts/thunks';
import { createThemedStyles, radius } from '../../../theme';
import { isBlank } from '../../../utils/textValidation';
import { useCopyText } from '../hooks/useCopyText';

/** The draft while the reply window is closed. It returns to the message box when the customer writes. */
export function SavedDraft({ conversationId }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const showToast = useToast();
  const copyText = useCopyText();
  const text = useSelector((state) => selectDraftText(state, conversationId)).trim();
  if (isBlank(text)) return null;

  function discardDraft() {
    dispatch(setDraftText(conversationId, ''));
    const onAction = () => dispatch(appendDraftText(conversationId, text));
    showToast({ message: 'Draft discarded', actionLabel: 'Undo', onAction });
  }

  const buttonProps = { size: 18, color: 'textSecondary' };
  return (
    <View testID="saved-draft" style={styles.draft}>
      <View style={styles.texts}>
        <Text variant="caption" weight="semibold" color="textSecondary">
          Your draft is saved
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {text}
        </Text>
      </View>
      <IconButton label="Copy draft" icon={Copy} onPress={() => copyText(text)} {...buttonProps} />
      <IconButton label="Discard draft" icon={Trash} onPress={discardDraft} {...buttonProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  draft: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1, gap: 2, paddingVertical: 8 },
}));
