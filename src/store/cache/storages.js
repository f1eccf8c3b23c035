import { createOrderedRunner } from '../../utils/orderedRunner';
import { createSplitStorage } from './splitStorage';

/**
 * The redux-persist storages over the phone's `storage`. They differ in what a failed write does.
 * All writes share one queue, so a repeated write cannot overtake a newer one or lose the space made for it.
 */
export function createStorages(storage, splitKeyPrefix) {
  const splitStorage = createSplitStorage(storage, splitKeyPrefix);
  const runInOrder = createOrderedRunner();
  const enqueueWrite = (write) => runInOrder('writes', write);
  const getItem = (key) => storage.getItem(key);

  async function writeOrEvict(key, value) {
    try {
      await storage.setItem(key, value);
    } catch {
      await splitStorage.evictEntries();
      await storage.setItem(key, value);
    }
  }

  // The previous value must not stay: it can be another studio's.
  function writeOrRemove(key, value) {
    return storage.setItem(key, value).catch(() => storage.removeItem(key));
  }

  return {
    priorityStorage: { getItem, setItem: (key, value) => enqueueWrite(() => writeOrEvict(key, value)) },
    cacheStorage: { getItem, setItem: (key, value) => enqueueWrite(() => writeOrRemove(key, value)) },
    splitCacheStorage: {
      getItem: splitStorage.getItem,
      // redux-persist goes on mutating the object that it passes.
      setItem: (key, { ...state }) => enqueueWrite(() => splitStorage.setItem(state)),
    },
  };
}
