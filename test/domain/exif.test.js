import { readPhotoOrigin } from '../../domain/exif';

test.each([
  ['iOS', 27.5],
  ['Android', -27.5],
])('a southern latitude from %s is negative', (platformName, GPSLatitude) => {
  const exif = { GPSLatitude, GPSLatitudeRef: 'S', GPSLongitude: 153, GPSLongitudeRef: 'E' };

  expect(readPhotoOrigin(exif).coordinates).toEqual({ lat: -27.5, lon: 153 });
});

test('(0, 0) counts as no position', () => {
  expect(readPhotoOrigin({ GPSLatitude: 0, GPSLongitude: 0 }).coordinates).toBeNull();
});

test('a recorded UTC offset sets the time', () => {
  const exif = { DateTimeOriginal: '2026:12:15 05:30:12', OffsetTimeOriginal: '+08:00' };

  expect(readPhotoOrigin(exif).takenAt).toBe('2026-12-14T21:30:00.000Z');
});

test.each([null, {}, { DateTimeOriginal: '0000:00:00 00:00:00' }])('%j has no origin', (exif) => {
  expect(readPhotoOrigin(exif)).toEqual({ takenAt: null, coordinates: null });
});
