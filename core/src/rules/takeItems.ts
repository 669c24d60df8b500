/** `Iterator.prototype.take`, which Node 20 lacks. `maxCount` must be positive. */
export function takeItems<Item>(
  items: Iterable<Item>,
  maxCount: number,
): Item[] {
  const firstItems: Item[] = [];
  for (const item of items) {
    firstItems.push(item);
    if (firstItems.length === maxCount) {
      break;
    }
  }
  return firstItems;
}
