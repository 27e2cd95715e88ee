import { screen } from '@testing-library/react-native';

import { formatGpx } from '../../../domain/transfer/gpxWriter';
import { createCatch } from '../../support/createCatch';
import { launchApp, openTab, runAndSettle, tap } from '../../support/launchApp';

const REEF = { kind: 'obstacle', name: 'Reef', lat: -27.4, lon: 153.2, notes: 'Secret' };
const ROUTE_GPX = '<gpx><rte><rtept lat="1" lon="2"/><rtept lat="1" lon="3"/></rte></gpx>';

let platform;
let services;
beforeEach(async () => {
  ({ platform, services } = await launchApp());
  await openTab('More');
});

async function chooseFile(buttonName, content) {
  platform.documents.addFile('sample', content);
  await tap(buttonName);
}

const readCatches = async () => (await services.catches.search({})).items;
const getSharedUri = () => platform.share.shareFile.mock.lastCall[0];

describe('importing marks', () => {
  beforeEach(() => tap(/^Import marks/));

  test('the preview maps the marks and saves nothing', async () => {
    await chooseFile('Choose GPX File', formatGpx([REEF]));
    expect((await screen.findByTestId('map')).props.markers).toMatchObject([{ name: 'Reef' }]);
    expect(await services.locations.search()).toEqual([]);
  });

  test('marks are saved with the kind that the user chose', async () => {
    await chooseFile('Choose GPX File', formatGpx([REEF]));
    await tap(/Danger Area/);
    await tap('Hotspot', 'radio');
    await tap('Import 1 Mark');
    await screen.findByText('1 mark added');
    expect(await services.locations.search()).toMatchObject([{ kind: 'hotspot' }]);
  });

  test('the result leads to Saved Waypoints', async () => {
    await chooseFile('Choose GPX File', formatGpx([REEF]));
    await tap('Import 1 Mark');
    await tap('View Saved Waypoints');
    expect(await screen.findByText('Reef')).toBeVisible();
  });

  test('a file that is imported already shows both counts and no Import button', async () => {
    await runAndSettle(() => services.locations.save(REEF));
    await chooseFile('Choose GPX File', formatGpx([REEF]));
    expect(await screen.findByLabelText('Already saved, 1')).toBeVisible();
    expect(screen.getByLabelText('New, 0')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  test('a file with only a route says so and offers its points', async () => {
    await chooseFile('Choose GPX File', ROUTE_GPX);
    expect(
      await screen.findByText('This file has no waypoints, only 2 route points.'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import 2 Marks' })).toBeVisible();
  });

  test('a wrong file names the cause', async () => {
    await chooseFile('Choose GPX File', 'Species,Date');
    expect(await screen.findByText(/This is not a GPX file/)).toBeVisible();
  });

  test('a file over the limit is refused without being copied', async () => {
    const copyToCache = jest.spyOn(platform.documents, 'copyToCache');
    await chooseFile('Choose GPX File', Buffer.alloc(26 * 1024 * 1024));
    expect(await screen.findByText(/the limit is 25 MB/)).toBeVisible();
    expect(copyToCache).not.toHaveBeenCalled();
  });

  test('a failed save is shown and keeps the preview', async () => {
    await chooseFile('Choose GPX File', formatGpx([REEF]));
    services.markImporter.save = () => Promise.reject(new Error('database or disk is full'));
    await tap('Import 1 Mark');
    expect(await screen.findByText(/out of storage/)).toBeVisible();
    await tap('OK');
    expect(screen.getByRole('button', { name: 'Import 1 Mark' })).toBeVisible();
  });

  test('an import can be undone after leaving the screen', async () => {
    await chooseFile('Choose GPX File', formatGpx([REEF]));
    await tap('Import 1 Mark');
    await screen.findByText('1 mark added');
    await tap('Back');
    await tap(/^Import marks/);
    await tap('Undo import');
    await tap('Remove');
    await screen.findByText('1 mark removed');
    expect(await services.locations.search()).toEqual([]);
  });
});

describe('importing catches', () => {
  const AMBIGUOUS_CSV = 'Species,Date,Weight\nSnapper,03/04/2025,2\n';
  beforeEach(() => tap(/^Import catches/));

  test('open questions block the preview', async () => {
    await chooseFile('Choose CSV File', AMBIGUOUS_CSV);
    await tap('Continue');
    expect(screen.getByText('Answer the 2 questions first.')).toBeVisible();
  });

  test('the answers decide the date and the weight', async () => {
    await chooseFile('Choose CSV File', AMBIGUOUS_CSV);
    await tap('4 March 2025', 'radio');
    await tap('Pounds', 'radio');
    await tap('Continue');
    await tap('Import 1 Catch');
    await screen.findByText('1 catch added');
    expect(await readCatches()).toMatchObject([{ localDate: '2025-03-04', weightKg: 0.907185 }]);
  });

  test('the last step leads to the imported catches', async () => {
    await chooseFile('Choose CSV File', 'Species,Date\nBream,2025-03-04\n');
    await tap('Continue');
    await tap('Import 1 Catch');
    await tap('View My Catches');
    expect(await screen.findByTestId('catch-row')).toHaveTextContent(/4 Mar 2025/);
  });

  test('a column can be corrected', async () => {
    await chooseFile('Choose CSV File', 'Poisson,Date\nBar,2025-03-04\n');
    await tap('Poisson column, Not imported');
    await tap('Species', 'radio');
    await tap('Continue');
    expect(await screen.findByRole('button', { name: 'Import 1 Catch' })).toBeVisible();
  });

  test('a skipped row is listed with its reason', async () => {
    await chooseFile('Choose CSV File', 'Species,Date\nBream,Easter\n');
    await tap('Continue');
    expect(await screen.findByText('“Easter” is not a date')).toBeVisible();
  });
});

test('exporting catches opens the share sheet with the file', async () => {
  await runAndSettle(() => services.catches.save(createCatch()));
  await tap(/^Export data/);
  await tap(/1 catch · CSV/);
  expect(platform.documents.readText(getSharedUri())).toContain('2026-11-02,06:00:00,Snapper');
});

test('a backup restores a lost catch', async () => {
  await runAndSettle(() => services.catches.save(createCatch()));
  await tap(/^Back up and restore/);
  await tap('Back Up Now');
  await services.database.run('DELETE FROM catches');
  await chooseFile('Choose Backup File', platform.documents.contents.get(getSharedUri()));
  await tap('Restore Backup');
  await screen.findByText('Backup restored');
  expect(await readCatches()).toHaveLength(1);
});

test('Recently Deleted restores a catch', async () => {
  await runAndSettle(() => services.records.save('catch', createCatch({ deleted: true })));
  await tap(/^Recently deleted/);
  await tap('Restore Snapper');
  await screen.findByText('Nothing deleted');
  expect(await readCatches()).toHaveLength(1);
});

test('a mark shared as text has its position but not its notes', async () => {
  await runAndSettle(() => services.locations.save(REEF));
  await openTab('Nav');
  await tap(/^Saved Waypoints/);
  await tap(/^Reef/);
  await tap(/^Share as text/);
  expect(platform.share.shareText).toHaveBeenCalledWith(
    'Reef\n27° 24.000′ S 153° 12.000′ E\n-27.40000, 153.20000',
  );
});
