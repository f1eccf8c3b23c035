/** Returns `runInOrder(key, task)`, which starts `task` once the earlier tasks with that key have settled. */
export function createOrderedRunner() {
  const lastTasks = new Map();

  return function runInOrder(key, task) {
    const result = lastTasks.has(key) ? lastTasks.get(key).then(task) : task();
    const settled = result
      .catch(() => {})
      .then(() => {
        if (lastTasks.get(key) === settled) lastTasks.delete(key);
      });
    lastTasks.set(key, settled);
    return result;
  };
}
