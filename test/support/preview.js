import { test as baseTest, expect } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 240_000;
const LAUNCH_TIMEOUT_MS = 90_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
// A failed request is the browser's message, and React Navigation causes the deprecation notice.
const IGNORED_MESSAGES = /Failed to load resource|props\.pointerEvents is deprecated/;
// A line of an ARIA snapshot whose role is a control and is not followed by a quoted name.
const UNNAMED_CONTROL = /^ *- (button|checkbox|combobox|link|radio|switch|tab|textbox)\b(?! ")/m;
const SCREENSHOT_VARIANTS = [
  { directory: 'light', colorScheme: 'light', width: 390, height: 844 },
  { directory: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { directory: 'narrow', colorScheme: 'light', width: 320, height: 640 },
];

// Runs in the page. Lists and details load from the databases after their first render.
function isSettled() {
  const { queryClient } = window.preview;
  return ['log', 'reference', 'referenceRefresh'].every(
    (scope) => queryClient.isFetching({ queryKey: [scope] }) === 0,
  );
}

// Runs in the page.
function scrollToTop(element) {
  element.style.scrollMarginTop = '20px';
  element.scrollIntoView({ block: 'start' });
}

/** Returns the actions of a user of the preview in `page`. Controls are found by accessible name. */
export function createPhone(page) {
  const waitForLaunch = () =>
    page.waitForFunction(() => window.preview, null, { timeout: LAUNCH_TIMEOUT_MS });
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const getText = (text) => page.getByText(text).filter({ visible: true }).first();

  const simulate = (state) =>
    page.evaluate((next) => window.preview.simulator.setState(next), state);

  async function saveScreenshot(directory, name, topText) {
    await page.waitForTimeout(350);
    if (topText) await getText(topText).evaluate(scrollToTop);
    await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  }

  return {
    page,
    getControl,
    getText,
    tap: (name, role) => getControl(name, role).first().click(),
    openTab: (name) => page.getByLabel(`${name} tab`).click(),
    typeText: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text),
    simulate,
    loadSampleData: () => page.evaluate(() => window.preview.loadSampleData()),

    /** Opens the preview as a fresh install, with the simulator in `simulatorState`. */
    async launch(simulatorState = {}) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.addInitScript((state) => (window.simulatorState = state), simulatorState);
      await page.goto('/', { timeout: BUNDLE_TIMEOUT_MS });
      await waitForLaunch();
    },

    async relaunch() {
      await page.reload();
      await waitForLaunch();
    },

    /** Taps `buttonName` and answers the file dialog that it opens with `file`. */
    async chooseFile(buttonName, file) {
      const chooser = page.waitForEvent('filechooser');
      await getControl(buttonName).click();
      await (await chooser).setFiles(file);
    },

    /**
     * Saves the screen as screenshots/{light,dark,narrow,large-text}/<name>.png, and fails the test
     * if a control on it has no accessible name. Each variant is scrolled to `topText`, if given.
     */
    async capture(name, topText) {
      await page.waitForFunction(isSettled, null, { timeout: LAUNCH_TIMEOUT_MS });
      await page.waitForTimeout(300);
      await expect(page.getByTestId('toast')).toBeHidden();
      await page.waitForFunction(isSettled, null, { timeout: LAUNCH_TIMEOUT_MS });
      expect.soft(await page.locator('body').ariaSnapshot(), name).not.toMatch(UNNAMED_CONTROL);
      for (const { directory, colorScheme, width, height } of SCREENSHOT_VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height });
        await saveScreenshot(directory, name, topText);
      }
      await page.setViewportSize({ width: 390, height: 844 });
      await simulate({ isTextLarge: true });
      await saveScreenshot('large-text', name, topText);
      await simulate({ isTextLarge: false });
    },
  };
}

/** Playwright's `test` with a `phone` fixture. A test fails if the app logs a warning or an error. */
export const test = baseTest.extend({
  phone: async ({ page }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !IGNORED_MESSAGES.test(message.text())) problems.push(message.text());
    });
    await provide(createPhone(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
