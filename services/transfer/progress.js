/**
 * Awaited by a long task after each step, with the fraction of the task that is done.
 * @typedef {(fraction: number) => Promise<void>} ProgressReporter
 */

const TIME_SLICE_MS = 40;
// Each call of `onProgress` renders the screen, which costs about as much as a slice of work.
const PROGRESS_INTERVAL_MS = 250;

export class CancelledError extends Error {
  name = 'CancelledError';
}

/** @type {ProgressReporter} */
export async function ignoreProgress() {}

/**
 * Creates a reporter that, once per time slice, yields to the event loop so that the screen can draw
 * and take touches. It calls `onProgress` at intervals, and rejects with CancelledError once
 * `signal` aborts.
 * @returns {ProgressReporter}
 */
export function createProgressReporter(onProgress, signal) {
  let sliceStart = Date.now();
  let lastProgressTime = sliceStart;
  return async (fraction) => {
    if (Date.now() - lastProgressTime >= PROGRESS_INTERVAL_MS) {
      onProgress(fraction);
      lastProgressTime = Date.now();
    }
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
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
