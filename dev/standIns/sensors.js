/** Stand-ins that follow the simulator. The preview and the Jest tests share them. */

/** Returns `getPermission` and `requestPermission` for the simulator's field `name`. */
export function createPermissionMethods(simulator, name) {
  return {
    getPermission: async () => simulator.getState()[name],
    async requestPermission() {
      const { [name]: permission, answerToPrompts } = simulator.getState();
      if (permission === 'undetermined') simulator.setState({ [name]: answerToPrompts });
      return simulator.getState()[name];
    },
  };
}

/** Reports the simulator's position when it changes, and every `intervalMs` if that is given. */
export function createLocation(simulator, intervalMs) {
  let watchCount = 0;
  return {
    ...createPermissionMethods(simulator, 'locationPermission'),
    isApproximate: async () => simulator.getState().position?.accuracyM >= 1000,
    getWatchCount: () => watchCount,

    async watchPosition(onPosition) {
      function reportPosition() {
        const { position } = simulator.getState();
        if (position) onPosition({ timestamp: Date.now(), ...position });
      }
      const unsubscribe = simulator.subscribe((state, previousState) => {
        if (state.position !== previousState.position) reportPosition();
      });
      const intervalId = intervalMs && setInterval(reportPosition, intervalMs);
      watchCount += 1;
      reportPosition();
      return () => {
        watchCount -= 1;
        clearInterval(intervalId);
        unsubscribe();
      };
    },
  };
}

export function createNetwork(simulator) {
  return {
    subscribe(listener) {
      listener(simulator.getState().isOnline);
      return simulator.subscribe(({ isOnline }, previousState) => {
        if (isOnline !== previousState.isOnline) listener(isOnline);
      });
    },
  };
}

/** Wraps the axios adapter `sendRequest` so that requests fail while the simulator is offline. */
export function createHttpAdapter(simulator, sendRequest) {
  return async (config) => {
    if (simulator.getState().isOnline) return sendRequest(config);
    throw Object.assign(new Error('Network Error'), {
      isAxiosError: true,
      code: 'ERR_NETWORK',
      config,
    });
  };
}
