import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { useSheetDiscardGuard } from '../../../components/SheetContext';
import { FormField } from '../../../components/TextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { sendAttachment } from '../../../store/drafts/thunks';
import { createThemedStyles, MIN_TARGET_SIZE, radius } from '../../../theme';
import { MAX_CAPTION_LENGTH } from '../attachments';
import { KIND_NOUNS } from '../fileLabels';
import { FileCard, getFileCardProps } from './FileCard';

// Leaves room for the caption and the button above the keyboard.
const WINDOW_HEIGHT_RATIO = 0.3;

function validateCaption(caption) {
  const excessLength = [...caption.trim()].length - MAX_CAPTION_LENGTH;
  const limit = MAX_CAPTION_LENGTH.toLocaleString('en');
  return excessLength <= 0 || `A caption holds ${limit} characters. Remove ${excessLength} to send it.`;
}

function VideoPreview({ uri, style }) {
  const player = useVideoPlayer(uri);
  // Android's default surface ignores the sheet's clipping and animation.
  return <VideoView player={player} surfaceType="textureView" contentFit="contain" style={style} />;
}

function FilePreview({ attachment }) {
  const styles = useStyles();
  const size = { width: '100%', height: useWindowDimensions().height * WINDOW_HEIGHT_RATIO };
  const { kind, uri } = attachment;
  if (kind === 'document') return <FileCard {...getFileCardProps(attachment)} style={styles.frame} />;
  return (
    <View style={styles.frame}>
      {kind === 'video' ? (
        <VideoPreview uri={uri} style={size} />
      ) : (
        <Image
          accessibilityLabel="Photo to send"
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          style={size}
        />
      )}
    </View>
  );
}

export function AttachmentPreview({ conversationId, attachment, onSent }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { caption: '' },
    mode: 'onChange',
  });
  useSheetDiscardGuard(formState.isDirty);

  async function submitAttachment({ caption }) {
    try {
      await dispatch(sendAttachment(conversationId, attachment, caption.trim()));
      onSent();
    } catch {
      setError('root', {
        message: 'The file couldn’t be saved for sending. Free some storage and try again.',
      });
    }
  }

  return (
    <View style={styles.form}>
      <FilePreview attachment={attachment} />
      <FormField
        control={control}
        name="caption"
        rules={{ validate: validateCaption }}
        label="Caption"
        placeholder="Optional"
        multiline
        inputStyle={styles.caption}
      />
      <InlineError message={formState.errors.root?.message} />
      <Button
        label={`Send ${KIND_NOUNS[attachment.kind]}`}
        icon={ArrowUp}
        isLoading={formState.isSubmitting || formState.isSubmitSuccessful}
        disabled={!isOnline}
        onPress={handleSubmit(submitAttachment)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  form: { gap: 14 },
  frame: { overflow: 'hidden', borderRadius: radius.input, backgroundColor: colors.surfaceMuted },
  caption: { minHeight: MIN_TARGET_SIZE, maxHeight: 110 },
}));
