import { createContext, use, useCallback, useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { createThemedStyles, radius } from '../theme';
import { Button } from './Button';
import { ModalBackground } from './ModalBackground';
import { Text } from './Text';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: "What you typed here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

// Past it, as at 200% text, the message scrolls and the buttons stay on screen.
const MAX_HEIGHT_RATIO = 0.8;

const ConfirmContext = createContext(null);

/** Returns `confirm({title, message, confirmLabel, cancelLabel?, isDestructive?})`, which resolves to a boolean. */
export function useConfirm() {
  return use(ConfirmContext);
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onAnswer,
}) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => onAnswer(false)}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={styles.container}
      >
        <View role="alertdialog" aria-modal aria-label={title} style={[styles.dialog, { maxHeight }]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={() => onAnswer(false)}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
              style={styles.action}
            />
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const confirm = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setQuestion({ options, resolve }));
  }, []);

  function handleAnswer(isConfirmed) {
    setQuestion(null);
    question.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <ModalBackground isCovered={question !== null}>{children}</ModalBackground>
      {question && <ConfirmDialog {...question.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { marginHorizontal: 24, borderRadius: radius.sheet },
  dialog: { padding: 24, borderRadius: radius.sheet, backgroundColor: colors.surface },
  texts: { gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 24 },
  action: { flexGrow: 1 },
}));
