import { getBikeFormErrors, toBikeFormValues, toBikeInput } from './bikeForm';

it.each([
  ['   ', 'Give your bike a nickname.'],
  [` ${'x'.repeat(40)} `, null],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('gives the nickname "%s" the error %s', (nickname, expectedError) => {
  expect(getBikeFormErrors({ ...toBikeFormValues(), nickname }).nickname).toBe(expectedError);
});

it('rejects a make of more than 60 characters', () => {
  const errors = getBikeFormErrors({ ...toBikeFormValues(), make: 'x'.repeat(61) });

  expect(errors.make).toBe('Use at most 60 characters.');
});

it('trims text and turns blank text into null', () => {
  const input = toBikeInput({ ...toBikeFormValues(), nickname: ' Commuter ', make: ' ' });

  expect(input).toMatchObject({ nickname: 'Commuter', make: null });
});
