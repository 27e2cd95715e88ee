import { screen } from '@testing-library/react-native';

import { createMark } from '../support/createMark';
import { tap } from '../support/launchApp';
import { launchNavTab } from '../support/navigation';

test('acceptance 6: a course to a waypoint 1.852 km away shows 1.00 nm and a bearing', async () => {
  await launchNavTab([createMark({ distanceKm: 1.852 })]);

  await tap('Saved Waypoints');
  await tap(/^Eastern ledge/);
  await tap('Navigate Here');

  expect(screen.getByRole('button', { name: 'End Course' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, 1.00 nm')).toBeOnTheScreen();
  expect(screen.getByText('090° T')).toBeOnTheScreen();
});
