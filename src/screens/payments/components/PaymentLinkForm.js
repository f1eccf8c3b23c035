import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SheetContext } from '../../../components/SheetContext';
import { FormField } from '../../../components/TextField';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsBefore } from '../../../hooks/useServerTime';
import { formatAmount } from '../../../utils/money';
import { getWindowEnd } from '../../../utils/replyWindow';
import { buildTextRules } from '../../../utils/textValidation';
import { useLinkForm } from '../hooks/useLinkForm';
import { useSendLink } from '../hooks/useSendLink';
import { AmountField } from './AmountField';
import { ClassPicker } from './ClassPicker';
import { LinkPreview } from './LinkPreview';

const MODES = [
  { value: 'class', label: 'Class' },
  { value: 'custom', label: 'Custom amount' },
];
const DESCRIPTION_RULES = buildTextRules('Say what the payment is for.', 200);

function formatSendLabel(terms, canRetry, studio) {
  if (!terms) return 'Send link';
  return `${canRetry ? 'Retry' : 'Send'} link for ${formatAmount(terms.amountMinor, studio)}`;
}

/** In a full-height sheet the message pushes the Retry button off the screen, so the sheet scrolls after it. */
function SendError({ message, canRetry }) {
  const { scrollToEnd } = use(SheetContext);
  if (!message) return null;
  return (
    <View onLayout={canRetry ? scrollToEnd : undefined}>
      <InlineError message={message} />
    </View>
  );
}

export function PaymentLinkForm({ studio, conversation, openSheet, onClose }) {
  const isOnline = useIsOnline();
  const isWindowOpen = useIsBefore(getWindowEnd(conversation));
  const { mode, setMode, control, terms, submitTerms, ...picker } = useLinkForm(studio);
  const { sendLink, isSending, errorMessage, canRetry, isRefusedByWindow } = useSendLink({
    contactId: conversation.contactId,
    terms,
    onSent: onClose,
  });

  return (
    <View style={styles.form}>
      <SegmentedControl label="What to charge for" options={MODES} value={mode} onChange={setMode} />
      {mode === 'class' ? (
        <ClassPicker studio={studio} onChooseCustom={() => setMode('custom')} {...picker} />
      ) : (
        <>
          <AmountField control={control} name="amount" label="Amount" studio={studio} />
          <FormField
            control={control}
            name="description"
            label="Description"
            placeholder="Private session"
            enterKeyHint="done"
            rules={DESCRIPTION_RULES}
          />
        </>
      )}
      <LinkPreview conversation={conversation} terms={terms} studio={studio} />
      {isWindowOpen && !isRefusedByWindow ? (
        <>
          <SendError
            message={isOnline ? errorMessage : "You're offline. Reconnect to send this link."}
            canRetry={canRetry}
          />
          <Button
            label={formatSendLabel(terms, canRetry, studio)}
            isLoading={isSending}
            disabled={!isOnline || (mode === 'class' && !terms)}
            onPress={() => submitTerms(sendLink)}
          />
        </>
      ) : (
        <>
          <InlineError message="The 24-hour reply window has closed. Send a template, then the link once they reply." />
          <Button
            label="Send a template"
            icon={LayoutTemplate}
            disabled={!isOnline}
            onPress={() => openSheet('templates')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 14 } });
