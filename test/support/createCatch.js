/** Returns the values of a valid catch, with `overrides` applied. */
export function createCatch(overrides) {
  return {
    speciesId: null,
    speciesName: 'Snapper',
    caughtAt: '2026-11-01T20:00:00.000Z',
    timeZone: 'Australia/Brisbane',
    moonPhase: 'last-quarter',
    moonIllum: 0.5,
    ...overrides,
  };
}
