import { getEmailError, getPasswordError, normaliseEmail } from './credentials';

it.each(['rider@example.com', ' Rider+bike@mail.example.co.uk '])(
  'accepts the e-mail "%s"',
  (email) => {
    expect(getEmailError(email)).toBeNull();
  },
);

it.each(['rider', 'rider@example', 'rider@example,com', 'ri der@example.com', 'a@b..com'])(
  'rejects the e-mail "%s"',
  (email) => {
    expect(getEmailError(email)).toBe('Enter an e-mail like name@example.com.');
  },
);

it('normalises the case and spaces of an e-mail', () => {
  expect(normaliseEmail(' Rider@Example.COM ')).toBe('rider@example.com');
});

it.each([
  [7, 'Use at least 8 characters.'],
  [8, null],
  [256, null],
  [257, 'Use at most 256 characters.'],
])('gives a password of %i characters the error %s', (length, expectedError) => {
  expect(getPasswordError('x'.repeat(length))).toBe(expectedError);
});
