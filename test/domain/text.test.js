import { normalizeText } from '../../domain/text';

test.each([
  [' Red Emperor ', 'red emperor'],
  ['Red  Emperor', 'red emperor'],
  ['Red\tEmperor', 'red emperor'],
  ['Red\u00a0Emperor', 'red emperor'],
  ['Hāpuku', 'hapuku'],
  ['Ray’s Bream', "ray's bream"],
])('normalizeText(%j) is %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
