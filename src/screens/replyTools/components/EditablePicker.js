import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MIN_TARGET_SIZE, SHEET_PADDING } from '../../../theme';
import { useCanEdit } from '../hooks/useCanEdit';

/**
 * The content of a picker sheet, which swaps its list for `form` to create or edit an item.
 * `children(editItem)` renders the list.
 */
export function EditablePicker({ noun, form: Form, onCreated, children }) {
  const isOnline = useIsOnline();
  const [editor, setEditor] = useState(null);
  const showList = () => setEditor(null);

  function handleSaved(savedItem) {
    showList();
    if (!editor.item) onCreated?.(savedItem);
  }

  if (editor) return <Form item={editor.item} onSaved={handleSaved} onDeleted={showList} onBack={showList} />;
  return (
    <>
      {children((item) => setEditor({ item }))}
      <Button
        label={`New ${noun}`}
        icon={Plus}
        variant="secondary"
        disabled={!isOnline}
        onPress={() => setEditor({})}
        style={styles.create}
      />
    </>
  );
}

/** A picker's `row` component with `props`, and an edit button when the member may edit `item`. */
export function EditableRow({ row: Row, item, onEdit, ...props }) {
  const isOnline = useIsOnline();
  const canEdit = useCanEdit();
  return (
    <View style={styles.line}>
      <Row style={styles.row} disabled={!isOnline} {...props} />
      <View style={styles.edit}>
        {canEdit(item) && (
          <IconButton
            label={`Edit ${props.label}`}
            icon={Pencil}
            size={18}
            color="textMuted"
            disabled={!isOnline}
            onPress={() => onEdit(item)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  create: { marginTop: 12 },
  line: { flexDirection: 'row', alignItems: 'center', marginLeft: -SHEET_PADDING, marginRight: -10 },
  row: { flex: 1, paddingLeft: SHEET_PADDING, paddingRight: 8 },
  edit: { width: MIN_TARGET_SIZE },
});
