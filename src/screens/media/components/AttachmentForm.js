import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { DISCARD_CONFIRMATION } from '../../../components/ConfirmProvider';
import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { sendAttachment } from '../../../store/drafts/thunks';
import { MIN_TARGET_SIZE } from '../../../theme';
import { playActionHaptic } from '../../../utils/haptics';
import { getLengthError, isBlank } from '../../../utils/textValidation';
import { useSendFailureToast } from '../../conversation/hooks/useSendFailureToast';
import { KIND_NOUNS } from '../fileLabels';
import { AttachmentPreview } from './AttachmentPreview';

const MAX_CAPTION_LENGTH = 1024;
const CAPTION_RULES = { validate: (caption) => getLengthError(caption, MAX_CAPTION_LENGTH) };
const STORAGE_ERROR = { message: "The file couldn't be saved for sending. Free some storage and try again." };

function buildDiscardConfirmation(noun, isFromCamera) {
  const message = isFromCamera
    ? "It hasn't been sent, and it isn't saved on this phone."
    : "It hasn't been sent, and your caption will be lost.";
  return { ...DISCARD_CONFIRMATION, title: `Discard this ${noun}?`, message };
}

/** A file that `isFromCamera` has no other copy, so discarding it asks first even without a caption. */
export function AttachmentForm({ conversation, attachment, isFromCamera, onSent, onBack }) {
  const dispatch = useDispatch();
  const reportSendResult = useSendFailureToast(conversation);
  const form = useForm({ defaultValues: { caption: '' }, mode: 'onChange' });
  const { isSubmitSuccessful } = form.formState;
  const noun = KIND_NOUNS[attachment.kind];
  const discardConfirmation = useMemo(
    () => buildDiscardConfirmation(noun, isFromCamera),
    [noun, isFromCamera],
  );

  async function submitAttachment({ caption }) {
    // The button still receives taps during the sheet's closing animation.
    if (isSubmitSuccessful) return;
    playActionHaptic();
    const body = isBlank(caption) ? '' : caption.trim();
    try {
      await dispatch(sendAttachment(conversation.id, attachment, body, reportSendResult));
      onSent();
    } catch {
      form.setError('root', STORAGE_ERROR);
    }
  }

  return (
    <SheetForm
      form={form}
      submitLabel={`Send ${noun}`}
      submitIcon={ArrowUp}
      hasUnsavedContent={isFromCamera}
      discardConfirmation={discardConfirmation}
      onSubmit={submitAttachment}
      onBack={onBack}
    >
      <AttachmentPreview attachment={attachment} />
      <FormField
        control={form.control}
        name="caption"
        rules={CAPTION_RULES}
        label="Caption"
        placeholder="Optional"
        multiline
        inputStyle={styles.caption}
      />
    </SheetForm>
  );
}

const styles = StyleSheet.create({ caption: { minHeight: MIN_TARGET_SIZE, maxHeight: 110 } });
