/** Interpolates two `#RRGGBB` colours; `ratio` 0 returns `first` and 1 returns `second`. */
export function mixColours(first, second, ratio) {
  const channels = [1, 3, 5].map((offset) => {
    const [start, end] = [first, second].map((hex) => parseInt(hex.slice(offset, offset + 2), 16));
    return Math.round(start + (end - start) * ratio);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}
