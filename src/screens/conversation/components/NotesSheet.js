import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useDeleteNoteMutation } from '../../../api/notesApi';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { QueryContent } from '../../../components/QueryContent';
import { Sheet } from '../../../components/Sheet';
import { useConfirmedDelete } from '../../../hooks/useConfirmedDelete';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServerTime } from '../../../hooks/useServerTime';
import { selectMemberId } from '../../../store/session/selectors';
import { formatDay, formatTime } from '../../../utils/dates';
import { useNotes } from '../hooks/useNotes';
import { NoteCard } from './NoteCard';
import { NoteForm } from './NoteForm';

const EMPTY_STATE = {
  icon: StickyNote,
  tone: 'note',
  title: 'No notes yet',
  message: 'Write down what your team should know.',
  style: { paddingVertical: 8 },
};

function ListedNote({ note }) {
  const isOnline = useIsOnline();
  const isOwn = useSelector(selectMemberId) === note.authorId;
  const day = useServerTime((now) => formatDay(note.createdAt, now));
  const [deleteNote] = useDeleteNoteMutation();
  const confirmDelete = useConfirmedDelete();

  function handleDelete() {
    confirmDelete({
      title: 'Delete this note?',
      message: 'It will be removed for everyone on your team.',
      sendRequest: () => deleteNote(note),
    });
  }

  const deleteButton = isOwn && (
    <IconButton
      label="Delete note"
      icon={Trash}
      size={16}
      color="note"
      disabled={!isOnline}
      onPress={handleDelete}
      style={styles.delete}
    />
  );
  return <NoteCard note={note} detail={`${day}, ${formatTime(note.createdAt)}`} accessory={deleteButton} />;
}

function EarlierNotesButton({ query }) {
  const isOnline = useIsOnline();
  const showError = useErrorToast();

  async function fetchEarlierNotes() {
    const { error } = await query.fetchNextPage();
    if (error) showError(error, { onRetry: fetchEarlierNotes });
  }

  return (
    <Button
      label="Show earlier notes"
      variant="text"
      size="small"
      isLoading={query.isFetching}
      disabled={!isOnline}
      onPress={fetchEarlierNotes}
    />
  );
}

export function NotesSheet({ isOpen, conversation, onClose }) {
  const { query, notes } = useNotes(conversation.id);
  return (
    <Sheet isOpen={isOpen} title="Notes" onClose={onClose}>
      <NoteForm conversationId={conversation.id} onSaved={onClose} />
      <View style={styles.list}>
        <QueryContent query={query} items={notes} subject="notes" emptyState={EMPTY_STATE}>
          {(listedNotes) => listedNotes.map((note) => <ListedNote key={note.id} note={note} />)}
        </QueryContent>
        {query.hasNextPage && <EarlierNotesButton query={query} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, marginTop: 20 },
  delete: { marginTop: -9, marginBottom: -13, marginRight: -13 },
});
