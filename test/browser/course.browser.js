import { expect, test } from '../support/preview';

test('a simulated boat follows a typed course to its arrival, across a restart', async ({
  phone,
}) => {
  const { page } = phone;
  const runBoat = (label) => page.getByLabel('Run the boat').selectOption({ label });
  // The dev panel shows beside the phone on a wide window.
  await page.setViewportSize({ width: 1000, height: 900 });
  await phone.launch();
  await phone.openTab('Nav');
  await phone.tap('Go To Coordinates');
  await phone.typeText('Latitude', '27°21.48′S 153°18.225′E');
  await phone.tap('Start Course');
  await expect(phone.getText('1.85 km to go')).toBeVisible();

  await phone.relaunch();
  await runBoat('Real time');
  await expect(phone.getText(/^Steer \d+° right$/)).toBeVisible();
  await runBoat('10 times faster');
  await expect(phone.getText('On course')).toBeVisible();
  await expect(phone.getText(/^ETA, \d min$/)).toBeVisible();
  await runBoat('60 times faster');
  await expect(phone.getText(/^You reached 27°21/)).toBeVisible();

  await phone.tap('End Course');
  await expect(phone.getText(/^Your position/)).toBeVisible();
});
