import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';

function mockUnloadable(name) {
  throw new Error(`${name} was loaded at launch`);
}

jest.mock('fflate', () => mockUnloadable('fflate'));
jest.mock('papaparse', () => mockUnloadable('papaparse'));
jest.mock('sax', () => mockUnloadable('sax'));
jest.mock('yup', () => mockUnloadable('yup'));

test('the app launches without its file format and form libraries', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: /^Log Catch/ })).toBeVisible();
});
