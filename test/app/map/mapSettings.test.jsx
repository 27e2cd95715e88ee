import { fireEvent, screen } from '@testing-library/react-native';

import { createMark } from '../../support/createMark';
import { openTab, runAndSettle, tap, typeText } from '../../support/launchApp';
import { fireMapEvent, getMapProps, openMap } from '../../support/mapTab';

describe('the choice of map', () => {
  const layOutMap = () =>
    runAndSettle(() =>
      fireEvent(screen.getByTestId('map-frame'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 600 } },
      }),
    );

  test('a style that fails to load gives the grid, with the marks', async () => {
    await openMap({ marks: [createMark()] });
    await layOutMap();

    await fireMapEvent('loadError');

    expect(screen.getByTestId('grid-map')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Eastern ledge, Hotspot' })).toBeOnTheScreen();
  });

  test('the grid map says when it has no land outlines', async () => {
    await openMap();

    await fireMapEvent('loadError');

    expect(screen.getByText('No land outlines saved for this area')).toBeOnTheScreen();
  });

  test('the detailed map returns when the phone reconnects', async () => {
    const { platform } = await openMap();
    await fireMapEvent('loadError');

    await runAndSettle(() => platform.simulator.setState({ isOnline: true }));

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  test('a satellite style that fails to load gives the plain style', async () => {
    await openMap();
    await tap('Show satellite view');
    expect(getMapProps().isSatellite).toBe(true);

    await fireMapEvent('loadError');

    expect(getMapProps().isSatellite).toBe(false);
  });

  test('choosing the grid map in More removes the Mapbox map', async () => {
    await openMap();
    await layOutMap();

    await openTab('More');
    await tap(/^Maps/);
    await tap(/^Grid map/, 'radio');
    await openTab('Map');

    expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByTestId('grid-map')).toBeOnTheScreen();
  });
});

describe('offline areas', () => {
  async function startAreaDownload() {
    const application = await openMap({ isOnline: true });
    const download = {};
    const { offlineAreas } = application.platform.maps;
    jest
      .spyOn(offlineAreas, 'downloadArea')
      .mockImplementationOnce(
        (area, onProgress) =>
          new Promise((_, reject) => Object.assign(download, { onProgress, reject })),
      );
    await tap('Save this area for offline');
    await typeText('Area name', 'Mud Island');
    await tap('Save Area');
    return download;
  }

  test('a download shows its progress', async () => {
    const download = await startAreaDownload();

    await runAndSettle(() => download.onProgress(0.42));

    expect(screen.getByText('Saving… 42%')).toBeOnTheScreen();
  });

  test('a failed download can be resumed', async () => {
    const download = await startAreaDownload();
    await runAndSettle(() => download.reject(new Error('Network unreachable')));
    await tap('OK');

    await tap('Resume');

    expect(await screen.findByText(/^7 × 11 nm · 24 MB/)).toBeOnTheScreen();
  });

  test('deleting an area during its download reports no failure', async () => {
    const download = await startAreaDownload();

    await tap('Delete Mud Island');
    await tap('Delete');
    await runAndSettle(() => download.reject(new Error('Cancelled')));

    expect(screen.getByText('No saved areas yet')).toBeOnTheScreen();
  });

  test('an area past the limit is refused with the limit', async () => {
    await openMap({ locationPermission: 'denied' });

    await tap('Save this area for offline');

    expect(screen.getByText(/no more than 60 nm each way/)).toBeOnTheScreen();
  });
});
