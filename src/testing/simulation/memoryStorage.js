import { Buffer } from 'node:buffer';

/** AsyncStorage's interface over `values`. `limits` holds `maxValueBytes` and `maxTotalBytes`, and can change. */
export function createMemoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  const limits = {};

  function countBytes(excludedKey) {
    const otherValues = [...values].filter(([key]) => key !== excludedKey);
    return otherValues.reduce((total, [, value]) => total + Buffer.byteLength(value), 0);
  }

  return {
    values,
    limits,
    countBytes,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    removeItem: async (key) => void values.delete(key),
    async setItem(key, value) {
      const { maxValueBytes, maxTotalBytes } = limits;
      if (maxValueBytes && Buffer.byteLength(value) > maxValueBytes) {
        throw new Error(`The value of key=${key} exceeds maxValueBytes=${maxValueBytes}.`);
      }
      if (maxTotalBytes && countBytes(key) + Buffer.byteLength(value) > maxTotalBytes) {
        throw new Error(`Writing key=${key} exceeds maxTotalBytes=${maxTotalBytes}.`);
      }
      values.set(key, value);
    },
  };
}
