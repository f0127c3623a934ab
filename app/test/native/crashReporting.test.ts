import { AppError } from '@drehpunkt/domain';
import * as Sentry from '@sentry/react-native';
import { reportError, startCrashReporting } from '../../src/native/crashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

function getSentryOptions() {
  startCrashReporting('https://key@sentry.example/1');
  return Sentry.init.mock.lastCall[0];
}

it('collects neither default personal data nor breadcrumbs', () => {
  expect(getSentryOptions()).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
});

it.each([
  ['No route for {"email":"deniz@example.org"}', 'No route for {"email":"<email>"}'],
  ['Invalid region 52.49861, 13.41852', 'Invalid region <coordinate>, <coordinate>'],
])('redacts the exception message %s', (value, expected) => {
  const event = getSentryOptions().beforeSend({
    exception: { values: [{ value }] },
    user: { email: 'deniz@example.org' },
  });

  expect(event).toEqual({ exception: { values: [{ value: expected }] } });
});

it('does not report a missing connection', () => {
  reportError(new AppError('offline', 'No connection'));

  expect(Sentry.captureException).not.toHaveBeenCalled();
});
