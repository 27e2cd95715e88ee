import { screen } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/simulator';
import { getDestination, KM_PER_NM } from '../../../domain/geo';
import { addCalendarDays, getDeviceTimeZone, getLocalDate } from '../../../domain/time';
import {
  launchApp,
  openTab,
  runAndSettle,
  selectOption,
  tap,
  typeText,
} from '../../support/launchApp';
import { addVessel } from '../../support/maintenance';

let app;

const saveVessel = (values) => runAndSettle(() => addVessel(app.services, values));
const getDateAfter = (dayCount) =>
  addCalendarDays(getLocalDate(Date.now(), getDeviceTimeZone()), dayCount);

beforeEach(async () => {
  app = await launchApp();
  await openTab('Boat');
});

describe('the premix calculator', () => {
  test('shows "Less than 5 ml" for 0.1 L at 100:1', async () => {
    await tap('Premix');

    await typeText('Litres', '0.1');
    await tap('100:1', 'radio');

    expect(screen.getByText('Less than 5 ml')).toBeOnTheScreen();
  });

  test('names the limit and shows no amount for 501 L', async () => {
    await tap('Premix');

    await typeText('Litres', '501');

    expect(screen.getByText('Litres must be between 0.1 and 500')).toBeOnTheScreen();
    expect(screen.queryByText(/\d ml/)).toBeNull();
  });

  test('starts from the vessel’s ratio', async () => {
    await saveVessel({ engineType: 'two-stroke-premix', defaultRatio: 25 });
    await tap('Premix');

    await typeText('Litres', '7,5');

    expect(screen.getByText('300 ml')).toBeOnTheScreen();
  });
});

describe('vessels', () => {
  test('an added vessel is picked, with its engine and ratio', async () => {
    await saveVessel();
    await tap('Maintenance');
    await tap('Vessel, Reel Time');
    await tap('Add Vessel');

    await typeText('Name', 'Tinny');
    await tap('Two-stroke premix');
    await selectOption('Usual ratio', '40:1');
    await tap('Save Vessel');

    const picker = screen.getByRole('button', { name: 'Vessel, Tinny' });
    expect(picker).toHaveTextContent(/Two-stroke, 40:1/);
  });

  test('picking a vessel shows only its log', async () => {
    const [first, second] = [await saveVessel(), await saveVessel({ name: 'Tinny' })];
    await runAndSettle(() => first.addFuelEntry({ litres: 20 }));
    await runAndSettle(() => second.addFuelEntry({ litres: 5 }));
    await tap('Maintenance');

    await tap('Vessel, Reel Time');
    await tap(/Tinny/, 'radio');

    expect(screen.getByText('5.0 L')).toBeOnTheScreen();
    expect(screen.queryByText('20.0 L')).toBeNull();
  });

  test('deleting a vessel first says which entries go with it', async () => {
    const vessel = await saveVessel();
    await runAndSettle(() => Promise.all([vessel.addFuelEntry(), vessel.addTrip()]));
    await tap('Maintenance');
    await tap('Vessel, Reel Time');
    await tap('Edit Vessel');

    await tap('Delete Vessel');
    expect(screen.getByText(/Its 1 fill-up and 1 trip will be deleted with it/)).toBeOnTheScreen();
    await tap('Delete');

    expect(screen.getByText('No vessel yet')).toBeOnTheScreen();
  });
});

describe('spending', () => {
  test('a service entry is added to its month and year', async () => {
    await saveVessel();
    await tap('Maintenance');
    await tap('Service', 'tab');
    await tap('Add Service');

    await typeText('Description', 'Impeller');
    await typeText('Cost', '142.40');
    await typeText('Date', '2025-04-02');
    await tap('Save Service');

    expect(screen.getByLabelText('Service 2025, $142')).toBeOnTheScreen();
    expect(screen.getByLabelText('April 2025, $142.40')).toBeOnTheScreen();
  });

  test('the totals of each year are to the cent, in the region’s currency', async () => {
    const vessel = await saveVessel();
    await runAndSettle(async () => {
      app.stores.settings.setState({ regionCode: 'GB' });
      await vessel.addFuelEntry({ date: '2025-12-31', cost: 1284.5 });
      await vessel.addServiceEntry({ date: '2025-01-01', cost: 0.1 });
      await vessel.addFuelEntry({ date: '2026-01-01', cost: 41.8 });
    });
    await tap('Maintenance');

    await tap('Totals per Year');

    expect(screen.getByLabelText('Total 2025, £1,284.60')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total 2026, £41.80')).toBeOnTheScreen();
  });
});

describe('due dates', () => {
  test('Boat home shows only those that are near or past', async () => {
    const vessel = await saveVessel();

    await runAndSettle(async () => {
      await vessel.addReminder({ kind: 'flares', dueDate: getDateAfter(-3) });
      await vessel.addReminder({ kind: 'licence', dueDate: getDateAfter(31) });
    });

    expect(screen.getByRole('button', { name: /Flares/ })).toHaveTextContent(/3 days overdue/);
    expect(screen.queryByText('Licence')).toBeNull();
  });

  test('a new one is listed with its days to go', async () => {
    await saveVessel();
    await tap('Maintenance');
    await tap('Service', 'tab');
    await tap(/Due dates/);
    await tap('Add Due Date');

    await tap('EPIRB');
    await typeText('Due date', getDateAfter(12));
    await tap('Save Due Date');

    expect(screen.getByRole('button', { name: /EPIRB/ })).toHaveTextContent(/Due in 12 days/);
  });

  test('a renewed one leaves Boat home', async () => {
    const vessel = await saveVessel();
    await runAndSettle(() => vessel.addReminder({ dueDate: getDateAfter(-3) }));
    await tap(/Flares/);

    await tap('Add 1 year');
    await tap('Save Changes');

    expect(screen.queryByText('Due soon')).toBeNull();
  });
});

describe('under way', () => {
  const START = { lat: -27.3, lon: 153.25 };
  const moveBoat = (coordinates) =>
    runAndSettle(() =>
      app.platform.simulator.setState({ position: { ...DEFAULT_POSITION, ...coordinates } }),
    );

  async function startCourse(tripValues) {
    const vessel = await saveVessel();
    await runAndSettle(async () => {
      const trip = await vessel.addTrip(tripValues);
      await vessel.addFuelEntry({ tripId: trip.id, litres: 20 });
    });
    await moveBoat(START);
    const { lat, lon } = getDestination(START, 0, 4.9 * KM_PER_NM);
    await runAndSettle(() =>
      app.services.locations.save({ kind: 'mooring', name: 'Tangalooma', lat, lon }),
    );
    await tap(/^Tangalooma/);
    await tap('Navigate Here');
  }

  test('the fuel estimate is for the whole course, also after part of it is run', async () => {
    await startCourse({ distanceNm: 10 });

    await moveBoat(getDestination(START, 0, 3 * KM_PER_NM));

    expect(screen.getByLabelText('Distance, 1.90 nm')).toBeOnTheScreen();
    expect(screen.getByText('Fuel estimate: 30 L there and back')).toBeOnTheScreen();
  });

  test('there is no fuel estimate without an average per mile', async () => {
    await startCourse({ engineHours: 4 });

    expect(screen.getByLabelText('Distance, 4.90 nm')).toBeOnTheScreen();
    expect(screen.queryByText(/Fuel estimate/)).toBeNull();
  });

  test('the Mayday script names the picked vessel', async () => {
    await saveVessel();
    await saveVessel({ name: 'Tinny' });
    await tap('Emergency');
    await tap(/Mayday/);

    await tap('Tinny');

    expect(screen.getByText('MAYDAY Tinny')).toBeOnTheScreen();
  });
});
