import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { useToast } from '../../../components/ToastProvider';
import { useBackButton } from '../../../hooks/useBackButton';
import { selectConversation } from '../../../store/conversations/selectors';
import { MAX_BULK_SIZE } from '../../../store/conversations/thunks';

function createSelection(listKey, ids = []) {
  return { listKey, ids: ids.slice(0, MAX_BULK_SIZE), isTruncated: ids.length > MAX_BULK_SIZE };
}

/** The bulk selection, by id: it survives rows that move, change or leave the filter. */
export function useSelection(listKey) {
  const showToast = useToast();
  const [selection, setSelection] = useState(() => createSelection(listKey));
  const clearSelection = () => setSelection(createSelection(listKey));
  if (selection.listKey !== listKey) clearSelection();

  useEffect(() => {
    if (selection.isTruncated) showToast({ message: `You can select up to ${MAX_BULK_SIZE} at a time` });
  }, [selection, showToast]);

  const conversations = useSelector(
    (state) => selection.ids.flatMap((id) => selectConversation(state, id) ?? []),
    shallowEqual,
  );

  const toggleId = useCallback(
    (id) =>
      setSelection(({ ids }) =>
        createSelection(listKey, ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]),
      ),
    [listKey],
  );

  function addIds(ids) {
    setSelection(createSelection(listKey, [...new Set([...selection.ids, ...ids])]));
  }

  const isActive = conversations.length > 0;
  useBackButton(useIsFocused() && isActive, clearSelection);

  return { isActive, ids: selection.ids, conversations, toggleId, addIds, clearSelection };
}
