/** Returns a seeded generator of sample values (a Lehmer generator). */
export function createRandom(seed) {
  let state = seed;
  function getFraction() {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }
  return {
    getFraction,
    getBetween: (min, max) => min + getFraction() * (max - min),
    pickItem: (items) => items[Math.floor(getFraction() * items.length)],
  };
}

/** Returns a fixed UUID, so that loading the samples twice adds nothing. */
export function createSampleId(groupIndex, index) {
  const formatHex = (value, length) => value.toString(16).padStart(length, '0');
  return `5a3b1e00-${formatHex(groupIndex, 4)}-4000-8000-${formatHex(index, 12)}`;
}
