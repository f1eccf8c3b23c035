import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { radius, useTheme } from '../../../theme';

/** An answer under a small label, on a panel of `tone` if one is given. */
export function AnswerQuote({ label, text, tone }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.quote, tone && [styles.panel, { backgroundColor: tones[tone].container }]]}>
      <Text variant="caption" weight={tone && 'semibold'} color={tone ?? 'textMuted'}>
        {label}
      </Text>
      <Text variant="secondary" color={tone ? 'text' : 'textSecondary'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: 2 },
  panel: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: radius.input },
});
