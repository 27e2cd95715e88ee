import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useContext } from 'react';

import App from '../../App';
import { AppContext } from '../../context/AppContext';
import { createFakePlatform } from '../fakes/createFakePlatform';

/** Runs `action`, then waits until the database work and the rendering that it started are done. */
export async function runAndSettle(action = () => {}) {
  const waitForTasks = () => new Promise((resolve) => setImmediate(resolve));
  let result;
  await act(async () => {
    result = await action();
    await waitForTasks();
  });
  // Each render may start queries whose results start the next render.
  for (let pass = 0; pass < 3; pass += 1) await act(waitForTasks);
  return result;
}

/** Renders the whole app and returns its `{ platform, services, stores }`. */
export async function launchApp(platform = createFakePlatform()) {
  const onApplication = jest.fn();
  function ApplicationProbe() {
    onApplication(useContext(AppContext));
    return null;
  }
  render(
    <App platform={platform}>
      <ApplicationProbe />
    </App>,
  );
  await runAndSettle();
  return onApplication.mock.lastCall?.[0];
}

/** Kills the app and launches it again on the same phone. */
export function relaunchApp(platform) {
  screen.unmount();
  return launchApp(platform);
}

/** Taps the one visible control with this accessible name. */
export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not returned: it may be waiting for the answer to a dialog.
  await runAndSettle(() => void fireEvent.press(control));
}

/** Taps a bottom tab: 'Fish', 'More'. */
export async function openTab(name) {
  await runAndSettle(() => fireEvent.press(screen.getByLabelText(`${name} tab`)));
}

/** Replaces the text of the field with this label. */
export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}

/** Picks an option of the `SelectField` with this label. */
export async function selectOption(label, optionLabel) {
  const wheelButton = screen.queryByRole('button', {
    name: new RegExp(`^${label}, `),
    expanded: false,
  });
  if (wheelButton) await runAndSettle(() => fireEvent.press(wheelButton));
  const picker = screen.getByTestId(`${label} picker`);
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (index < 0) throw new Error(`Picker ${label} has no option ${optionLabel}`);
  await runAndSettle(() => fireEvent(picker, 'valueChange', String(index)));
}
