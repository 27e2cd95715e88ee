import { createTimeOrderedId } from '../../domain/ids';

test('an id matches the version 7 example of RFC 9562', () => {
  const randomUuid = 'ffffffff-ffff-4cc3-98c4-dc0c0c07398f';

  expect(createTimeOrderedId(randomUuid, Date.parse('2022-02-22T19:22:22Z'))).toBe(
    '017f22e2-79b0-7cc3-98c4-dc0c0c07398f',
  );
});
