import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { LinkedText } from '../../../components/LinkedText';
import { Text } from '../../../components/Text';
import { useMemberLabel } from '../../../hooks/useMemberLabel';
import { createThemedStyles, radius } from '../../../theme';

/** An internal note. `detail` follows the author's name, and `accessory` ends that line. */
export function NoteCard({ note, detail, accessory }) {
  const styles = useStyles();
  const authorLabel = useMemberLabel(note.authorId);
  return (
    <View testID="note" style={styles.card}>
      <View style={styles.header}>
        <Icon icon={Lock} size={12} color="note" />
        <Text variant="caption" weight="semibold" color="note" style={styles.title}>
          {`Note by ${authorLabel === 'You' ? 'you' : authorLabel} · ${detail}`}
        </Text>
        {accessory}
      </View>
      <LinkedText text={note.body} variant="secondary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 2,
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: radius.input,
    backgroundColor: colors.noteContainer,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flex: 1 },
}));
