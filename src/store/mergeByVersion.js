/** The one merge rule: by id, the higher version wins. Returns `table` itself when nothing is newer. */
export function mergeByVersion(table, entities) {
  let merged = table;
  for (const entity of entities) {
    if (merged[entity.id]?.version >= entity.version) continue;
    if (merged === table) merged = { ...table };
    merged[entity.id] = entity;
  }
  return merged;
}
