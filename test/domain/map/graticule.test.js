import { getGraticule } from '../../../domain/map/graticule';
import { createProjection, MAX_ZOOM, MIN_ZOOM } from '../../../domain/map/projection';

function getLabels(center, zoom) {
  const { bounds } = createProjection({ center, zoom }, { width: 390, height: 400 });
  const { parallels, meridians } = getGraticule(bounds, zoom);
  return [parallels, meridians].map((lines) => lines.map((line) => line.label));
}

test('lines fall on round minutes', () => {
  expect(getLabels({ lat: -27.4, lon: 153.25 }, 10)).toEqual([
    ['27°30′S', '27°25′S', '27°20′S'],
    ['153°10′E', '153°15′E', '153°20′E'],
  ]);
});

test('meridians continue across the antimeridian', () => {
  expect(getLabels({ lat: -16.8, lon: 180 }, 10)[1]).toEqual(['179°55′E', '180°00′', '179°55′W']);
});

test('labels have fractions of a minute close in', () => {
  expect(getLabels({ lat: -27, lon: 153 }, 16)[1]).toEqual([
    '152°59.9′E',
    '153°00.0′E',
    '153°00.1′E',
  ]);
});

test('every zoom has between one and five meridians across a phone', () => {
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 0.25) {
    const meridianCount = getLabels({ lat: -27.41, lon: 153.27 }, zoom)[1].length;
    expect(meridianCount).toBeGreaterThanOrEqual(1);
    expect(meridianCount).toBeLessThanOrEqual(5);
  }
});
