import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { captureRef } from 'react-native-view-shot';

import { camera } from '../../platform/camera';
import { images } from '../../platform/images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

function mockImage(size) {
  const context = {
    resize: jest.fn(() => context),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ ...size, saveAsync: jest.fn(), release: jest.fn() })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 2048 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])('a %j image is resized by %j', async (size, expectedCalls) => {
  const context = mockImage(size);

  await images.encodeJpeg('file:///photo.heic', 2048);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('encoding releases the original and the resized image', async () => {
  const context = mockImage({ width: 4000, height: 3000 });

  await images.encodeJpeg('file:///photo.heic', 2048);

  const renderedImages = await Promise.all(
    context.renderAsync.mock.results.map(({ value }) => value),
  );
  const releaseCounts = [context, ...renderedImages].map(
    ({ release }) => release.mock.calls.length,
  );
  expect(releaseCounts).toEqual([1, 1, 1]);
});

test.each(['/tmp/view.jpg', 'file:///tmp/view.jpg'])(
  'the capture %s becomes a file URI',
  async (result) => {
    captureRef.mockResolvedValue(result);

    expect(await images.captureView({})).toBe('file:///tmp/view.jpg');
  },
);

test('a library photo comes with its EXIF', async () => {
  const asset = { uri: 'file:///photo.jpg', exif: { GPSLatitude: 27 } };
  ImagePicker.launchImageLibraryAsync.mockImplementation(async ({ exif }) => ({
    assets: [exif ? asset : {}],
  }));

  expect(await camera.pickPhoto()).toEqual(asset);
});

test.each([null, { canceled: true, assets: null }, { code: 'ERR', message: 'Failed' }])(
  'the pending result %j is no photo',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await camera.getPendingPhoto()).toBeNull();
  },
);
