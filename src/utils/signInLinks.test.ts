import { getSignInToken } from './signInLinks';

it.each([
  'wearline://sign-in?token=aB3-_x',
  'exp://192.168.1.2:8081/--/sign-in?token=aB3-_x',
  'wearline://sign-in/?source=mail&token=aB3-_x#top',
])('reads the token of %s', (url) => {
  expect(getSignInToken(url)).toBe('aB3-_x');
});

it.each(['wearline://', 'wearline://sign-in?token=', 'wearline://scan?token=abc'])(
  'returns null for %s',
  (url) => {
    expect(getSignInToken(url)).toBeNull();
  },
);
