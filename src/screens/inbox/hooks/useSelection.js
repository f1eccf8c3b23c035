import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { useToast } from '../../../components/ToastProvider';
import { useBackButton } from '../../../hooks/useBackButton';
import { selectConversation } from '../../../store/conversations/selectors';
import { MAX_BULK_SIZE } from '../../../store/conversations/thunks';

const NO_IDS = [];

/** The bulk selection, by id: it survives rows that move, change or leave the filter. */
export function useSelection(listKey) {
  const showToast = useToast();
  const [selection, setSelection] = useState({ listKey, ids: NO_IDS });
  if (selection.listKey !== listKey) setSelection({ listKey, ids: NO_IDS });

  const conversations = useSelector(
    (state) => selection.ids.flatMap((id) => selectConversation(state, id) ?? []),
    shallowEqual,
  );

  const toggleId = useCallback((id) => {
    setSelection((current) => {
      const ids = current.ids.includes(id)
        ? current.ids.filter((other) => other !== id)
        : [...current.ids, id];
      return { ...current, ids: ids.slice(0, MAX_BULK_SIZE) };
    });
  }, []);

  function selectIds(ids) {
    if (ids.length > MAX_BULK_SIZE) showToast({ message: `You can select up to ${MAX_BULK_SIZE} at a time` });
    setSelection({ listKey, ids: ids.slice(0, MAX_BULK_SIZE) });
  }

  const isActive = conversations.length > 0;
  const clearSelection = () => selectIds(NO_IDS);
  useBackButton(useIsFocused() && isActive, clearSelection);

  return { isActive, ids: selection.ids, conversations, toggleId, selectIds, clearSelection };
}
