import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { RowCard } from './Card';
import { IconButton } from './IconButton';
import { QueryContent } from './QueryContent';
import { Screen, ScreenScrollView, StackHeader } from './Screen';
import { SearchableItems } from './SearchableItems';
import { Sheet } from './Sheet';
import { Text } from './Text';

/**
 * An admin's list, with a sheet to create or edit an item. `noun` names one item, and `description` says what
 * they are for. `children(items, editItem)` renders the list; `form` takes `{item?, onSaved, onDeleted}`.
 * `filterItems(items, search)` returns the matches of a search.
 */
export function ManagedListScreen({
  title,
  noun,
  description,
  icon,
  query,
  items = query.data,
  filterItems,
  form: Form,
  children,
}) {
  const isOnline = useIsOnline();
  const [editor, setEditor] = useState({ isOpen: false, item: undefined });
  const editItem = (item) => setEditor({ isOpen: true, item });
  const closeEditor = () => setEditor((current) => ({ ...current, isOpen: false }));
  const [createdCount, setCreatedCount] = useState(0);
  const subject = title.toLowerCase();
  const createLabel = `New ${noun}`;

  function handleSaved() {
    closeEditor();
    // A new key clears the search, which could hide the new item.
    if (!editor.item) setCreatedCount((count) => count + 1);
  }

  const createButton = (
    <IconButton
      label={createLabel}
      icon={Plus}
      variant="primary"
      disabled={!isOnline}
      onPress={() => editItem()}
    />
  );
  const emptyState = {
    icon,
    title: `No ${subject} yet`,
    message: description,
    actionLabel: `Create a ${noun}`,
    isActionDisabled: !isOnline,
    onAction: () => editItem(),
  };

  return (
    <Screen header={<StackHeader title={title} action={createButton} />}>
      <ScreenScrollView>
        {items?.length !== 0 && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
        <QueryContent
          query={query}
          items={items}
          subject={subject}
          emptyState={emptyState}
          skeletonFrame={RowCard}
        >
          {(loadedItems) => (
            <SearchableItems
              key={createdCount}
              items={loadedItems}
              subject={subject}
              filterItems={filterItems}
            >
              {(matches) => children(matches, editItem)}
            </SearchableItems>
          )}
        </QueryContent>
      </ScreenScrollView>
      <Sheet isOpen={editor.isOpen} title={editor.item ? `Edit ${noun}` : createLabel} onClose={closeEditor}>
        <Form key={editor.item?.id} item={editor.item} onSaved={handleSaved} onDeleted={closeEditor} />
      </Sheet>
    </Screen>
  );
}
