import { test } from '../support/preview';

const openKnot = (phone, name) => phone.getText(name).click();

function replaceKnots(phone, records) {
  return phone.page.evaluate(
    (copy) => window.preview.services.reference.replaceCopy('knots', 'AU-QLD', copy),
    { records, etag: '1' },
  );
}

test.beforeEach(async ({ phone }) => {
  await phone.launch({ isOnline: false });
  await phone.tap('Knots');
});

test('fishing knots', async ({ phone }) => {
  await phone.capture('knots-fishing');
  await phone.tap('Braid');
  await phone.capture('knots-braid');
  await openKnot(phone, 'Double uni');
  await phone.capture('knot-double-uni');
  await phone.capture('knot-double-uni-end', 'Wet both knots');
  await phone.tap('Enlarge the drawing of step 4');
  await phone.capture('knot-enlarged');
});

test('boating knots', async ({ phone }) => {
  await phone.tap('Boating', 'tab');
  await phone.capture('knots-boating');
  await phone.capture('knots-boating-end', 'Figure-eight');
  await openKnot(phone, 'Round turn and two half hitches');
  await phone.capture('knot-round-turn');
});

test('removed knots', async ({ phone }) => {
  await openKnot(phone, 'Palomar');
  await replaceKnots(phone, []);
  await phone.capture('knot-removed');
  await phone.tap('Back to Knots');
  await phone.tap('Mono');
  await phone.capture('knots-empty');
});
