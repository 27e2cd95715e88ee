import { expect, test } from '../support/preview';

const START = { x: 200, y: 480 };

async function openMapWithMark(phone) {
  await phone.launch();
  await phone.page.evaluate(() =>
    window.preview.services.locations.save({ kind: 'snag', name: 'Log', lat: -27.36, lon: 153.26 }),
  );
  await phone.openTab('Map');
  const symbol = phone.getControl('Log, Snag');
  await expect(symbol).toBeVisible();
  // The map opens with a short move to the position.
  await phone.page.waitForTimeout(600);
  return symbol;
}

/** Sends touch events: each item of `frames` is the list of fingers at one moment. */
async function performTouch(page, frames) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', frames[0]);
  for (const fingers of frames.slice(1)) await send('touchMove', fingers);
  await send('touchEnd', []);
}

test('a mark follows a drag that is long enough to redraw the map', async ({ phone }) => {
  const symbol = await openMapWithMark(phone);
  const { mouse } = phone.page;
  await mouse.move(START.x, START.y);
  await mouse.down();
  // The pan starts once the pointer has passed the gesture's threshold.
  await mouse.move(START.x, START.y - 30, { steps: 3 });
  await phone.page.waitForTimeout(200);
  const before = await symbol.boundingBox();

  await mouse.move(START.x, START.y - 230, { steps: 20 });

  await expect.poll(async () => (await symbol.boundingBox())?.y).toBeCloseTo(before.y - 200, -1);
});

test('a pinch zooms in', async ({ phone }) => {
  await openMapWithMark(phone);
  await expect(phone.getControl('Scale: 2 nm', 'img')).toBeVisible();

  const frames = Array.from({ length: 12 }, (_, index) => [
    { id: 0, x: START.x, y: START.y - 25 - index * 15 },
    { id: 1, x: START.x, y: START.y + 25 + index * 15 },
  ]);
  await performTouch(phone.page, frames);

  await expect(phone.getControl(/^Scale: 0\.[25] nm$/, 'img')).toBeVisible();
});

test('a long press opens the form for a mark at that point', async ({ phone }) => {
  await openMapWithMark(phone);

  await phone.page.mouse.click(START.x, START.y, { delay: 900 });

  await expect(phone.getControl(/^Position, 27°2\d\.\d\d′S 153°1\d\.\d\d′E/)).toBeVisible();
});
