import { screen, within } from '@testing-library/react-native';

import { createCatch } from './createCatch';
import { runAndSettle, tap, typeText } from './launchApp';

/** Saves a catch for each of `overridesList` straight into the open log. */
export function saveCatches({ records }, overridesList) {
  return runAndSettle(() =>
    records.write((writer) => writer.saveMany('catch', overridesList.map(createCatch))),
  );
}

/** Picks a listed species in the open catch form. */
export async function chooseSpecies(name) {
  await tap(/^Species, /);
  await typeText('Species name', name);
  await tap(name);
}

/** Returns the stored catches, newest first. */
export async function getCatches({ catches }) {
  return (await catches.search({})).items;
}

/** Returns the text that matches `pattern` in each catch row on screen, in order. */
export function getRowTexts(pattern) {
  return screen
    .queryAllByTestId('catch-row')
    .map((row) => within(row).getByText(pattern).props.children);
}
