import { addEmailLineBreak, preventLineBreaks } from '../../domain/lineBreaks';

test('preventLineBreaks replaces every space', () => {
  expect(preventLineBreaks('6 Jan 2027')).toBe('6\u00a0Jan\u00a02027');
});

test('addEmailLineBreak allows a break before the "@"', () => {
  expect(addEmailLineBreak('angler@example.com')).toBe('angler\u200b@example.com');
});
