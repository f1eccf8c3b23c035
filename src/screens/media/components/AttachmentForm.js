import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { SheetForm } from '../../../components/SheetForm';
import { FormField } from '../../../components/TextField';
import { sendAttachment } from '../../../store/drafts/thunks';
import { MIN_TARGET_SIZE } from '../../../theme';
import { playActionHaptic } from '../../../utils/haptics';
import { getLengthError } from '../../../utils/textValidation';
import { useSendFailureToast } from '../../conversation/hooks/useSendFailureToast';
import { KIND_NOUNS } from '../fileLabels';
import { AttachmentPreview } from './AttachmentPreview';

const MAX_CAPTION_LENGTH = 1024;
const CAPTION_RULES = { validate: (caption) => getLengthError(caption, MAX_CAPTION_LENGTH) };
const STORAGE_ERROR = { message: "The file couldn't be saved for sending. Free some storage and try again." };

export function AttachmentForm({ conversation, attachment, onSent, onBack }) {
  const dispatch = useDispatch();
  const reportSendResult = useSendFailureToast(conversation);
  const form = useForm({ defaultValues: { caption: '' }, mode: 'onChange' });
  const { isSubmitSuccessful } = form.formState;

  async function submitAttachment({ caption }) {
    // The button still receives taps during the sheet's closing animation.
    if (isSubmitSuccessful) return;
    playActionHaptic();
    try {
      await dispatch(sendAttachment(conversation.id, attachment, caption.trim(), reportSendResult));
      onSent();
    } catch {
      form.setError('root', STORAGE_ERROR);
    }
  }

  return (
    <SheetForm
      form={form}
      submitLabel={`Send ${KIND_NOUNS[attachment.kind]}`}
      submitIcon={ArrowUp}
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
