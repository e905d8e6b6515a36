import { buildUser } from '@test/factories';
import { fillFields } from '@test/forms';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { pressButton, renderApp, renderSignedInApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const EMAIL = 'rider@example.com';
const PASSWORD = 'eight ch';
const AUTH_RESPONSE = { token: 'new-token', user: buildUser() };

describe('Sign in', () => {
  it('signs in with the normalised e-mail', async () => {
    mockApi();
    interceptApi()
      .post('/auth/login', { email: EMAIL, password: PASSWORD })
      .reply(200, AUTH_RESPONSE);
    renderApp();

    await fillFields({ 'E-mail': ' Rider@Example.com ', Password: PASSWORD });
    await pressButton('Sign in');

    expect(await screen.findByLabelText('History')).toBeOnTheScreen();
  });

  it('shows an error beside each invalid field', async () => {
    renderApp();

    await fillFields({ 'E-mail': 'rider', Password: 'short' });
    await pressButton('Sign in');

    expect(await screen.findByText('Enter an e-mail like name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('keeps the input when the credentials are refused', async () => {
    interceptApi().post('/auth/login').reply(401, buildApiError('invalid_credentials'));
    renderApp();

    await fillFields({ 'E-mail': EMAIL, Password: PASSWORD });
    await pressButton('Sign in');

    await screen.findByText('That e-mail and password don’t match.');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  it('explains a 401 and prefills the e-mail', async () => {
    mockApi({ failureStatus: 401 });

    await renderSignedInApp();

    await screen.findByText('You were signed out');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  it.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy policy'],
  ])('opens %s without a session', async (label, expectedTitle) => {
    renderApp();

    await pressButton(label);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('Sign up', () => {
  async function submitSignUp() {
    renderApp();
    await pressButton(/Create an account/);
    await fillFields({ 'E-mail': EMAIL, Password: PASSWORD });
    await pressButton('Sign up');
  }

  it('opens the first bike form without waiting for the bike list', async () => {
    mockApi({ failureStatus: 503 });
    interceptApi().post('/auth/signup').reply(201, AUTH_RESPONSE);

    await submitSignUp();

    expect(await screen.findByText('Add your bike')).toBeOnTheScreen();
  });

  it('shows a taken e-mail as that field’s error', async () => {
    interceptApi().post('/auth/signup').reply(409, buildApiError('email_taken'));

    await submitSignUp();

    expect(await screen.findByHintText(/already has an account/)).toHaveDisplayValue(EMAIL);
  });
});

describe('requesting a link', () => {
  async function requestLink() {
    interceptApi().post('/auth/link', { email: EMAIL }).reply(202);
    renderApp();
    await fillFields({ 'E-mail': EMAIL });
    await pressButton('E-mail me a sign-in link');
    await pressButton('Send link');
    await screen.findByText(/We sent a link to rider@example.com/);
  }

  it('resends the link to the same e-mail', async () => {
    await requestLink();
    interceptApi().post('/auth/link', { email: EMAIL }).reply(202);

    await pressButton('Resend link');

    expect(await screen.findByText('New link sent')).toBeOnTheScreen();
  });

  it('explains a refused resend', async () => {
    await requestLink();
    interceptApi().post('/auth/link').reply(429, buildApiError('rate_limited'));

    await pressButton('Resend link');

    expect(await screen.findByText(/too many tries/)).toBeOnTheScreen();
  });
});
