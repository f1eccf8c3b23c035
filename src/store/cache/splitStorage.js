// redux-persist's entry for the format version.
const VERSION_ENTRY_NAME = '_persist';

/**
 * Stores each top-level value of one state under its own key, `<prefix>:<name>`.
 * Android cannot read back one value past about 2 MB, and an unreadable key then loses only itself.
 */
export function createSplitStorage(storage, prefix) {
  // An entry that failed or was evicted counts as written: rewriting it would fill the storage again.
  let writtenState = {};
  const buildKey = (name) => `${prefix}:${name}`;

  async function listStoredNames() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(buildKey('')));
    return keys.map((key) => key.slice(buildKey('').length));
  }

  async function readEntry(name) {
    try {
      return [name, JSON.parse(await storage.getItem(buildKey(name)))];
    } catch {
      return [name, null];
    }
  }

  async function removeEntries(shouldRemove) {
    const names = (await listStoredNames()).filter(shouldRemove);
    await Promise.all(names.map((name) => storage.removeItem(buildKey(name))));
  }

  return {
    async getItem() {
      const entries = await Promise.all((await listStoredNames()).map(readEntry));
      writtenState = Object.fromEntries(entries.filter(([, value]) => value !== null));
      return writtenState;
    },

    async setItem(state) {
      const changedEntries = Object.entries(state).filter(([name, value]) => value !== writtenState[name]);
      await removeEntries((name) => !(name in state));
      writtenState = state;
      await Promise.allSettled(
        changedEntries.map(([name, value]) => storage.setItem(buildKey(name), JSON.stringify(value))),
      );
    },

    evictEntries: () => removeEntries((name) => name !== VERSION_ENTRY_NAME),
  };
}
