import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import Clock from 'lucide-react-native/icons/clock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';

import { usePauseAssistantMutation, useResumeAssistantMutation } from '../../../api/assistantApi';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServerTime } from '../../../hooks/useServerTime';
import { useAssistantStatus } from '../hooks/useAssistantStatus';
import { formatPauseEnd } from '../pauseLabel';
import { SwitchedOffNotice } from './SwitchedOffNotice';

const DURATIONS = [
  { label: 'For 1 hour', hours: 1, icon: Clock },
  { label: 'For 4 hours', hours: 4, icon: Clock },
  { label: 'For 24 hours', hours: 24, icon: Clock },
  { label: 'Until resumed', hours: null, icon: Pause },
];

function DurationRow({ hours, isSaving, ...props }) {
  const endLabel = useServerTime(
    (now) => hours && `until ${formatPauseEnd(now + hoursToMilliseconds(hours), now)}`,
  );
  const endText = endLabel && (
    <Text variant="secondary" color="textMuted" style={styles.end}>
      {endLabel}
    </Text>
  );
  return (
    <SheetRow
      tone="warning"
      accessibilityHint={endLabel ?? undefined}
      trailing={isSaving ? <Spinner /> : endText}
      {...props}
    />
  );
}

function PauseOptions({ conversationId, pauseLabel, onSaved }) {
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const [pauseAssistant, pause] = usePauseAssistantMutation();
  const [resumeAssistant, resume] = useResumeAssistantMutation();
  const isDisabled = !isOnline || pause.isLoading || resume.isLoading;

  async function saveChange(sendRequest) {
    const { error } = await sendRequest();
    if (error) showError(error, { onRetry: () => saveChange(sendRequest) });
    else onSaved();
  }

  return (
    <>
      <Text variant="secondary" color="textSecondary" style={styles.explanation}>
        While paused, it sends nothing here, and new messages go to Needs attention.
      </Text>
      {pauseLabel && (
        <SheetRow
          label="Resume now"
          description={pauseLabel}
          icon={Play}
          tone="assistant"
          trailing={resume.isLoading && <Spinner />}
          disabled={isDisabled}
          onPress={() => saveChange(() => resumeAssistant(conversationId))}
        />
      )}
      {DURATIONS.map(({ hours, ...row }) => (
        <DurationRow
          key={row.label}
          {...row}
          hours={hours}
          isSaving={pause.isLoading && pause.originalArgs.hours === hours}
          disabled={isDisabled}
          onPress={() => saveChange(() => pauseAssistant({ conversationId, hours }))}
        />
      ))}
    </>
  );
}

export function PauseAssistantSheet({ isOpen, conversation, onClose }) {
  const { status, label } = useAssistantStatus(conversation);
  return (
    <Sheet isOpen={isOpen} title="Pause assistant" onClose={onClose}>
      {status === 'off' ? (
        <SwitchedOffNotice />
      ) : (
        <PauseOptions
          conversationId={conversation.id}
          pauseLabel={status === 'paused' ? label : null}
          onSaved={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ explanation: { marginBottom: 8 }, end: { maxWidth: '45%' } });
