import { WORLD_BOUNDS } from '../../../domain/geo';
import { createClusterIndex, formatClusterCount } from '../../../domain/map/clusters';
import { MAX_ZOOM } from '../../../domain/map/projection';

const createMarker = (id, lat, lon, count) => ({ id, lat, lon, count, kind: 'snag', name: id });
const sumCounts = (symbols) => symbols.reduce((total, symbol) => total + symbol.count, 0);

test('dense markers give at most 300 symbols that count every marker', () => {
  const markers = Array.from({ length: 2500 }, (_, index) =>
    createMarker(`${index}`, -27 + Math.floor(index / 50) / 100, 153 + (index % 50) / 100),
  );
  const symbols = createClusterIndex(markers).getSymbols(WORLD_BOUNDS, 14);
  expect(symbols.length).toBeLessThanOrEqual(300);
  expect(sumCounts(symbols)).toBe(2500);
});

test('a cluster counts the marks of merged markers', () => {
  const index = createClusterIndex([createMarker('a', -27, 153, 40), createMarker('b', -27, 153)]);
  expect(index.getSymbols(WORLD_BOUNDS, 10)).toMatchObject([{ count: 41 }]);
});

test('pressing a cluster gives a zoom that separates it', () => {
  const index = createClusterIndex([createMarker('a', -27, 153), createMarker('b', -27, 153.002)]);
  const [cluster] = index.getSymbols(WORLD_BOUNDS, 8);
  expect(index.getSymbols(WORLD_BOUNDS, index.resolvePress(cluster, 8).zoom)).toHaveLength(2);
});

test('pressing a cluster of coincident markers selects one of them', () => {
  const index = createClusterIndex([createMarker('a', -27, 153), createMarker('b', -27, 153)]);
  const [cluster] = index.getSymbols(WORLD_BOUNDS, 8);
  expect(['a', 'b']).toContain(index.resolvePress(cluster, 8).marker.id);
});

test('pressing a merged marker zooms in until the maximum zoom', () => {
  const marker = createMarker('a', -27, 153, 40);
  const index = createClusterIndex([marker]);
  const [symbol] = index.getSymbols(WORLD_BOUNDS, 8);
  expect(index.resolvePress(symbol, 8)).toEqual({ zoom: 10 });
  expect(index.resolvePress(symbol, MAX_ZOOM)).toEqual({ marker });
});

test('no markers give no symbols', () => {
  expect(createClusterIndex([]).getSymbols(WORLD_BOUNDS, 8)).toEqual([]);
});

test.each([
  [999, '999'],
  [1250, '1.2k'],
  [20_000, '20k'],
])('a count of %d is shown as %s', (count, expectedText) => {
  expect(formatClusterCount(count)).toBe(expectedText);
});
