import { getDistanceKm } from '../../../domain/geo';
import { createProjection } from '../../../domain/map/projection';
import { getScaleBar } from '../../../domain/map/scaleBar';

const CENTER = { lat: -27.4, lon: 153.25 };

test.each([
  [9, 'metric', '5 nm', 9260],
  [13, 'metric', '0.5 nm', 926],
  [16, 'metric', '100 m', 100],
  [16, 'imperial', '200 ft', 60.96],
])('at zoom %d in %s units the bar spans %s', (zoom, units, expectedLabel, expectedMetres) => {
  const view = { center: CENTER, zoom };
  const { width, label } = getScaleBar(view, units);
  const barEnd = createProjection(view, { width: 0, height: 0 }).toCoordinates({ x: width, y: 0 });
  expect(label).toBe(expectedLabel);
  expect(getDistanceKm(CENTER, barEnd) * 1000).toBeCloseTo(expectedMetres, 1);
});
