import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { formatTime } from '../../../utils/dates';
import { NoteCard } from './NoteCard';

export const TimelineNote = memo(function TimelineNote({ note, openSheet }) {
  const time = (
    <Text variant="caption" weight="semibold" color="note">
      {formatTime(note.createdAt)}
    </Text>
  );
  return (
    <Pressable
      accessibilityHint="Opens the notes"
      onPress={() => openSheet('notes')}
      style={({ pressed }) => [styles.note, pressed && styles.pressed]}
    >
      <NoteCard note={note} detail="only staff see this" accessory={time} />
    </Pressable>
  );
});

const styles = StyleSheet.create({ note: { marginTop: 8 }, pressed: { opacity: 0.8 } });
