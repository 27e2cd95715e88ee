/**
 * Awaited by a long task after each step, with the fraction of the task that is done.
 * @typedef {(fraction: number) => Promise<void>} ProgressReporter
 */

const TIME_SLICE_MS = 40;

export class CancelledError extends Error {
  name = 'CancelledError';
}

/** @type {ProgressReporter} */
export async function ignoreProgress() {}

/**
 * Creates a reporter that, once per time slice, calls `onProgress` and yields to the event loop so
 * that the screen can draw and take touches. It rejects with CancelledError once `signal` aborts.
 * @returns {ProgressReporter}
 */
export function createProgressReporter(onProgress, signal) {
  let sliceStart = Date.now();
  return async (fraction) => {
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    if (signal.aborted) throw new CancelledError('The task was cancelled');
  };
}

/** Returns a reporter for the part of a task that runs from fraction `start` to fraction `end`. */
export function scaleProgress(reportProgress, start, end) {
  return (fraction) => reportProgress(start + (end - start) * fraction);
}

/** Awaits `processBatch(batch, startIndex)` for each slice of `items`, and reports after each. */
export async function forEachBatch(items, batchSize, reportProgress, processBatch) {
  for (let index = 0; index < items.length; index += batchSize) {
    await processBatch(items.slice(index, index + batchSize), index);
    await reportProgress(Math.min((index + batchSize) / items.length, 1));
  }
}
