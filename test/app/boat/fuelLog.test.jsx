import { screen } from '@testing-library/react-native';

import {
  launchApp,
  openTab,
  relaunchApp,
  runAndSettle,
  tap,
  typeText,
} from '../../support/launchApp';
import { addVessel } from '../../support/maintenance';

let app;
let vessel;

const getFuelEntries = async () => (await app.services.maintenance.getFuelPage(vessel.id)).items;
const getTrips = async () => (await app.services.maintenance.getTripPage(vessel.id)).items;
const switchToUsGallons = () =>
  runAndSettle(() => app.stores.settings.setState({ units: 'imperial', regionCode: 'US' }));

async function addLinkedFillUp(tripValues) {
  await runAndSettle(async () => {
    const trip = await vessel.addTrip(tripValues);
    await vessel.addFuelEntry({ tripId: trip.id, cost: 41.8 });
  });
}

beforeEach(async () => {
  app = await launchApp();
  vessel = await runAndSettle(() =>
    addVessel(app.services, { engineType: 'two-stroke-premix', defaultRatio: 25 }),
  );
  await openTab('Boat');
  await tap('Maintenance');
});

describe('a fill-up', () => {
  test('shows its oil at the vessel’s ratio as the litres are typed', async () => {
    await tap('Add Fill-up');

    await typeText('Litres', '7,5');

    expect(screen.getByText('Oil to add: 300 ml at 25:1')).toBeOnTheScreen();
  });

  test('is saved from the premix calculator without retyping', async () => {
    await tap('Premix', 'tab');
    await typeText('Litres', '20');
    await typeText('Ratio', '50');

    await tap('Add to Fuel Log');
    await tap('Save Fill-up');

    expect(await getFuelEntries()).toMatchObject([{ litres: 20, premixRatio: 50, oilMl: 400 }]);
  });

  test('takes a cost that starts with its currency symbol', async () => {
    await tap('Add Fill-up');
    await typeText('Litres', '20');
    await typeText('Cost', '$48.90');

    await tap('Save Fill-up');

    expect(await getFuelEntries()).toMatchObject([{ cost: 48.9 }]);
  });

  test('is listed with its cost and oil after saving', async () => {
    await tap('Add Fill-up');
    await typeText('Litres', '20');
    await typeText('Cost', '1.284,50');

    await tap('Save Fill-up');

    const row = screen.getByRole('button', { name: /20\.0 L/ });
    expect(row).toHaveTextContent(/\$1,284\.50.*800 ml oil/);
  });

  test('is not saved with an ambiguous cost', async () => {
    await tap('Add Fill-up');
    await typeText('Litres', '20');
    await typeText('Cost', '1,284');

    await tap('Save Fill-up');

    expect(screen.getByText(/could mean 1284 or 1\.284/)).toBeOnTheScreen();
    expect(await getFuelEntries()).toEqual([]);
  });

  test('of straight fuel may pass the premix limit and has no oil', async () => {
    await tap('Add Fill-up');
    await typeText('Litres', '900');
    await tap('Straight fuel', 'radio');

    await tap('Save Fill-up');

    expect(await getFuelEntries()).toMatchObject([{ litres: 900, cost: null, oilMl: null }]);
  });

  test('with engine hours makes a finished trip', async () => {
    await tap('Add Fill-up');
    await typeText('Litres', '32');
    await typeText('Engine hours', '4');
    await typeText('Trip name', 'Peel Island');

    await tap('Save Fill-up');

    expect(await getTrips()).toMatchObject([{ name: 'Peel Island', litres: 32 }]);
    expect(screen.getByLabelText('Average, 8.0 L/h')).toBeOnTheScreen();
  });

  test('edits the hours of its trip', async () => {
    await addLinkedFillUp({ engineHours: 4, distanceNm: 10.125 });
    await tap(/20\.0 L/);
    await typeText('Engine hours', '5');

    await tap('Save Changes');

    expect(await getTrips()).toMatchObject([{ engineHours: 5, distanceNm: 10.125 }]);
  });

  test('typed in gallons is stored in litres', async () => {
    await switchToUsGallons();
    await tap('Add Fill-up');
    await typeText('US gallons', '10');

    await tap('Save Fill-up');

    expect((await getFuelEntries())[0].litres).toBeCloseTo(37.854);
  });

  test('keeps its exact litres when only its cost is edited in gallons', async () => {
    await runAndSettle(() => vessel.addFuelEntry());
    await switchToUsGallons();
    await tap(/5\.28 US gal/);
    await typeText('Cost', '30');

    await tap('Save Changes');

    expect(await getFuelEntries()).toMatchObject([{ litres: 20, cost: 30 }]);
  });

  test('is deleted from an edited form with no question about the edits', async () => {
    await runAndSettle(() => vessel.addFuelEntry());
    await tap(/20\.0 L/);
    await typeText('Cost', '30');

    await tap('Delete Fill-up');
    await tap('Delete');

    expect(screen.getByText('No fill-ups yet')).toBeOnTheScreen();
  });

  test('that is half typed comes back after the app is killed', async () => {
    await tap('Add Fill-up');
    await typeText('Litres', '32');
    await typeText('Engine hours', '4');

    app = await relaunchApp(app.platform);
    await tap('Save Fill-up');

    expect(await getTrips()).toMatchObject([{ engineHours: 4, litres: 32 }]);
  });
});

describe('a trip', () => {
  beforeEach(() => tap('Trips', 'tab'));

  test('with no divisor shows no rate', async () => {
    await addLinkedFillUp({ engineHours: 0 });

    expect(screen.getByText('Mud Island run')).toBeOnTheScreen();
    expect(screen.queryByText(/L\/h|L\/nm|NaN|Infinity/)).toBeNull();
  });

  test('cannot end before it starts', async () => {
    await tap('Add Trip');
    await typeText('End date', '2020-01-01');

    await tap('Save Trip');

    expect(screen.getByText('The end can’t be before the start')).toBeOnTheScreen();
  });

  test('joins the vessel average when it is ended', async () => {
    await addLinkedFillUp({ end: null, engineHours: 4 });
    await tap(/Mud Island run/);

    await tap('End Trip');
    await tap('Back');

    expect(screen.getByLabelText('Average, 5.0 L/h')).toBeOnTheScreen();
  });

  test('deleted while it is open leads back to the list', async () => {
    const trip = await runAndSettle(() => vessel.addTrip());
    await tap(/Mud Island run/);
    await runAndSettle(() => app.services.records.remove('trip', trip.id));

    await tap('Go Back');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  test('says that its fill-ups stay, and is deleted without them', async () => {
    await addLinkedFillUp();
    await tap(/Mud Island run/);

    await tap('Delete Trip');
    expect(screen.getByText(/Its 1 fill-up will stay in the Fuel Log/)).toBeOnTheScreen();
    await tap('Delete');

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
    expect(await getFuelEntries()).toMatchObject([{ tripName: null }]);
  });
});
