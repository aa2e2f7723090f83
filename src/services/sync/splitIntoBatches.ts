/** Splits `items`, in order, into batches whose total weight is at most `maxWeight`. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  maxWeight: number,
  getWeight: (item: Item) => number = () => 1,
): Item[][] {
  const batches: Item[][] = [];
  let batch: Item[] = [];
  let batchWeight = Infinity;
  for (const item of items) {
    const weight = getWeight(item);
    if (batchWeight + weight > maxWeight) {
      batch = [];
      batchWeight = 0;
      batches.push(batch);
    }
    batch.push(item);
    batchWeight += weight;
  }
  return batches;
}
