import { AppError } from '@drehpunkt/domain';
import { createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { screen } from '@testing-library/react-native';
import { getCurrentUser } from '../../../src/session/sessionStore';
import { advanceTimers } from '../../support/advanceTimers';
import { renderApp } from '../../support/renderApp';

const EMAIL = 'deniz@example.org';

function renderCodeScreen(callables, documents = {}) {
  return renderApp({ route: 'SignInCode', params: { email: EMAIL }, callables, documents });
}

it('requests a code for the normalized address', async () => {
  const { user } = await renderApp({ route: 'SignInEmail', callables: { requestSignInCode: () => null } });

  await user.paste(screen.getByLabelText('E-mail address'), ' Deniz@Example.org ');
  await user.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByText(/We sent a code to deniz@example\.org/)).toBeVisible();
});

it.each(['123 456', '١٢٣٤٥٦'])('submits the pasted code %s as 123456', async (pastedCode) => {
  const verifySignInCode = jest.fn(() => new Promise(() => {}));
  const { user } = await renderCodeScreen({ verifySignInCode });

  await user.paste(screen.getByLabelText('Six-digit code'), pastedCode);

  expect(verifySignInCode).toHaveBeenCalledWith({ email: EMAIL, code: '123456' });
});

it.each([
  ['code-incorrect', /isn’t right/],
  ['code-expired', /has expired/],
  ['code-already-used', /already used/],
  ['code-attempt-limit', /5 wrong attempts/],
])('explains the error %s', async (code, expected) => {
  const { user } = await renderCodeScreen({ verifySignInCode: () => Promise.reject(new AppError(code, code)) });

  await user.paste(screen.getByLabelText('Six-digit code'), '123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('reports a failed request without marking the code as invalid', async () => {
  const { user } = await renderCodeScreen({
    verifySignInCode: () => Promise.reject(new AppError('offline', 'offline')),
  });

  await user.paste(screen.getByLabelText('Six-digit code'), '123456');

  expect(await screen.findByText(/You're offline/)).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('retries a failed sign-in without verifying the consumed code again', async () => {
  const verifySignInCode = jest
    .fn()
    .mockResolvedValueOnce({ customToken: 'alice', user: createUserFixture() })
    .mockRejectedValue(new AppError('code-already-used', 'code-already-used'));
  const { user, backend } = await renderCodeScreen({ verifySignInCode }, { 'users/alice': createUserFixture() });
  backend.signIn.mockRejectedValueOnce(new AppError('offline', 'offline'));
  await user.paste(screen.getByLabelText('Six-digit code'), '123456');
  await screen.findByText(/You're offline/);

  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTimers();

  expect(getCurrentUser()).toMatchObject({ id: 'alice' });
});

it('offers a new code after one minute', async () => {
  await renderCodeScreen({});

  await advanceTimers(60_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeVisible();
});

it('starts the session once the account is created', async () => {
  const { user } = await renderApp({ route: 'CreateAccount', callables: { createAccount: createUserFixture } });

  await user.paste(screen.getByLabelText('Handle'), '@Deniz_44');
  await user.paste(screen.getByLabelText('Display name'), 'Deniz');
  await user.press(screen.getByRole('button', { name: 'Accept and create account' }));
  await advanceTimers();

  expect(getCurrentUser()).toMatchObject({ handle: 'deniz_44', displayName: 'Deniz' });
});
