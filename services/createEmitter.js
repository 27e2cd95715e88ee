/** Returns `emit(...values)` and `subscribe(listener)`, which returns its unsubscribe function. */
export function createEmitter() {
  const listeners = new Set();
  return {
    emit: (...values) => listeners.forEach((listener) => listener(...values)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
