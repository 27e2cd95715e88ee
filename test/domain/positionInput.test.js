import {
  createPositionInput,
  resolvePositionInput,
  typePositionInput,
} from '../../domain/positionInput';

const STORED_INPUT = createPositionInput('stored', { lat: -20, lon: 150 });

function typeLatitudeByKeystrokes(text) {
  return [...text].reduce(
    (input, character) => typePositionInput(input, { latText: input.latText + character }),
    createPositionInput('none'),
  );
}

test.each(['latText', 'lonText'])('a pair pasted into %s replaces both boxes', (name) => {
  expect(typePositionInput(STORED_INPUT, { [name]: '-27.5, 153.25' })).toMatchObject({
    latText: '27° 30.000′ S',
    lonText: '153° 15.000′ E',
  });
});

test('a pair typed into the latitude box is read once it is complete', () => {
  expect(resolvePositionInput(typeLatitudeByKeystrokes('-27.5, 153.25'))).toEqual({
    coordinates: { lat: -27.5, lon: 153.25 },
  });
});

test.each(['-27 30.5', '-27,5'])('the lone latitude %j is not read as a pair', (text) => {
  expect(resolvePositionInput(typeLatitudeByKeystrokes(text)).lonError).toBe('Enter a longitude');
});
