/** Receives the completed share, from 0 to 1. It is awaited, so it can yield to the event loop or throw to cancel. */
export type ProgressHandler = (fraction: number) => void | Promise<void>;

const CHUNK_SIZE = 200;

/** Returns a handler for one step, which maps the step's 0 to 1 onto `start` to `end`. */
export function scaleProgress(
  onProgress: ProgressHandler | undefined,
  start: number,
  end: number,
): ProgressHandler | undefined {
  return onProgress && ((fraction) => onProgress(start + fraction * (end - start)));
}

/** Calls `visit` for each item, including items that it appends, and awaits `onProgress` after each chunk. */
export async function forEachInChunks<T>(
  items: readonly T[],
  onProgress: ProgressHandler | undefined,
  visit: (item: T) => void,
): Promise<void> {
  for (let visitedCount = 1; visitedCount <= items.length; visitedCount++) {
    visit(items[visitedCount - 1]);
    if (onProgress && (visitedCount % CHUNK_SIZE === 0 || visitedCount === items.length)) {
      await onProgress(visitedCount / items.length);
    }
  }
}
