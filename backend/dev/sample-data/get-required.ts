/** Reads an entry that an earlier step of the load has stored. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`map has no entry for key ${JSON.stringify(key)}`);
  }
  return value;
}
