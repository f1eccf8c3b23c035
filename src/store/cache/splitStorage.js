/**
 * A redux-persist storage that writes each top-level value of the state under its own key.
 * Android cannot read back one value past about 2 MB, and an unreadable key then loses only itself.
 */
export function createSplitStorage(storage) {
  let writtenState = {};

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(`${prefix}:`));
  }

  async function readEntries(prefix, key) {
    try {
      return [[key.slice(prefix.length + 1), JSON.parse(await storage.getItem(key))]];
    } catch {
      await storage.removeItem(key);
      return [];
    }
  }

  return {
    async getItem(prefix) {
      const entries = await Promise.all((await listKeys(prefix)).map((key) => readEntries(prefix, key)));
      writtenState = Object.fromEntries(entries.flat().filter(([, value]) => value !== null));
      return writtenState;
    },

    async setItem(prefix, state) {
      const previousState = writtenState;
      writtenState = { ...state };
      const removedNames = Object.keys(previousState).filter((name) => !(name in state));
      const changedEntries = Object.entries(state).filter(([name, value]) => value !== previousState[name]);
      await Promise.all([
        ...removedNames.map((name) => storage.removeItem(`${prefix}:${name}`)),
        ...changedEntries.map(([name, value]) => storage.setItem(`${prefix}:${name}`, JSON.stringify(value))),
      ]);
    },

    async removeItem(prefix) {
      writtenState = {};
      await Promise.all((await listKeys(prefix)).map((key) => storage.removeItem(key)));
    },
  };
}
