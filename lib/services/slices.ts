/** Long work that can pause. It yields the share done so far, from 0 to 1, and returns its result. */
export type Sliced<Result> = Generator<number, Result>;

const SLICE_SIZE = 500;

/** Calls `handle` on the items, a slice at a time. */
export function* eachSlice<Item>(items: readonly Item[], handle: (slice: Item[]) => void): Sliced<void> {
  for (let start = 0; start < items.length; start += SLICE_SIZE) {
    yield start / items.length;
    handle(items.slice(start, start + SLICE_SIZE));
  }
}

export function runAtOnce<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
