import { useRequestId } from './useRequestId';

/**
 * Returns `saveItem(values)`, which resolves to the saved item or rejects with an ApiError. It changes `item`, or
 * creates one with a client id when `item` is undefined. `mutation` is the result of a mutation hook.
 */
export function useSaveItem(mutation, item) {
  const [sendRequest] = mutation;
  const getRequestId = useRequestId();

  return function saveItem(values) {
    const idFields = item ? { itemId: item.id } : { id: getRequestId(values) };
    return sendRequest({ ...idFields, ...values }).unwrap();
  };
}
