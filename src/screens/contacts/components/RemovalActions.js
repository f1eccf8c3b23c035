import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Spinner } from '../../../components/Spinner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useContactRemoval } from '../hooks/useContactRemoval';

export function RemovalActions({ contact }) {
  const { setArchived, requestDeletion, isArchiving, isDeleting } = useContactRemoval(contact);
  const isDisabled = !useIsOnline() || isArchiving || isDeleting;
  const { archived } = contact;
  return (
    <RowCard>
      <ListRow
        label={archived ? 'Restore contact' : 'Archive contact'}
        icon={archived ? ArchiveRestore : Archive}
        tone="neutral"
        trailing={isArchiving && <Spinner label="Saving" />}
        disabled={isDisabled}
        onPress={() => setArchived(!archived)}
      />
      <ListRow
        label="Delete contact"
        labelColor="error"
        icon={Trash2}
        tone="error"
        trailing={isDeleting && <Spinner label="Deleting" />}
        disabled={isDisabled}
        onPress={requestDeletion}
      />
    </RowCard>
  );
}
