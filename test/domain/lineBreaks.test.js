import { addEmailLineBreak, bindNumbers, preventLineBreaks } from '../../domain/lineBreaks';

test('preventLineBreaks replaces every space', () => {
  expect(preventLineBreaks('6 Jan 2027')).toBe('6\u00a0Jan\u00a02027');
});

test('addEmailLineBreak allows a break before the "@"', () => {
  expect(addEmailLineBreak('angler@example.com')).toBe('angler\u200b@example.com');
});

test.each([
  ['Today · 0.9 kg', ['Today', '·', '0.9\u00a0kg']],
  ['27° 21.120′ S 153° 16.860′ E', ['27°\u00a021.120′\u00a0S', '153°\u00a016.860′\u00a0E']],
])('bindNumbers lets %s break only between its values', (text, expectedParts) => {
  expect(bindNumbers(text).split(' ')).toEqual(expectedParts);
});
