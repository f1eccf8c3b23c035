import { useRef } from 'react';

import { useServices } from '../services/ServicesContext';

/**
 * Returns `getRequestId(values)`, the client id of a create request. Equal `values` get the same id, so a retry
 * after a lost response creates one record. Edited `values` get a new id, or the server would ignore the edit.
 */
export function useRequestId() {
  const { createId } = useServices();
  const idsRef = useRef(new Map());

  return function getRequestId(values) {
    const key = JSON.stringify(values);
    if (!idsRef.current.has(key)) idsRef.current.set(key, createId());
    return idsRef.current.get(key);
  };
}
