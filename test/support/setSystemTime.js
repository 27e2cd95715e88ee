const TIMER_FUNCTIONS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Freezes `Date` at `time` and leaves timers running. `jest.useRealTimers()` undoes it. */
export function setSystemTime(time) {
  jest.useFakeTimers({ now: new Date(time), doNotFake: TIMER_FUNCTIONS });
}
