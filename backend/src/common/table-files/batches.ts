/** Groups `items` into arrays of `batchSize`; the last may be shorter. */
export async function* toBatches<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
  batchSize: number,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length === batchSize) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
