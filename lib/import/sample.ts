import { meanBy } from "es-toolkit";

/** The number of lines from which the format of a text is detected. */
export const SAMPLE_SIZE = 200;

/** Returns the fraction of the first `SAMPLE_SIZE` items that satisfy `predicate`, or 0 for an empty list. */
export function getSampleFraction<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return meanBy(items.slice(0, SAMPLE_SIZE), (item) => Number(predicate(item))) || 0;
}
