/** Returns the fraction of `items` that satisfy `predicate`, or 0 for an empty list. */
export function getFraction<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
