import { createUniqueId, readSignInCode } from '../support/backend';
import { captureAllVariants, captureDefaultVariant } from '../support/screenshots';

function createEmailAddress() {
  return `${createUniqueId('demo')}@test.example`;
}

captureAllVariants('sign-in', async (app) => {
  const email = createEmailAddress();
  await app.launchApp({ route: { name: 'SignInEmail' } });
  await app.saveScreenshot('auth-email');

  await app.fillField('auth.email.label', email);
  await app.pressButtons('auth.email.submit');
  await app.fillField('auth.code.label', '4819');
  await app.saveScreenshot('auth-code');

  await app.fillField('auth.code.label', await readSignInCode(email));
  await app.saveScreenshot('auth-account', 'auth.account.title');
});

captureDefaultVariant('sign-in requests', async (app) => {
  const email = createEmailAddress();
  await app.launchApp({ route: { name: 'SignInEmail' } });
  await app.fillField('auth.email.label', email);
  await app.captureSubmission('auth-email', 'requestSignInCode', () => app.pressButtons('auth.email.submit'));

  await app.pressButtons('auth.email.submit');
  await app.fillField('auth.code.label', '000000');
  await app.saveScreenshot('auth-code-incorrect', 'errors.code-incorrect');
  await app.captureSubmission('auth-code', 'verifySignInCode', () => app.pressButtons('common.actions.signIn'));

  await app.fillField('auth.code.label', await readSignInCode(email));
  await app.fillField('auth.account.handle', 'deniz_44');
  await app.fillField('auth.account.displayName', 'Deniz');
  await app.captureSubmission('auth-account', 'createAccount', () => app.pressButtons('auth.account.submit'));
});

captureDefaultVariant('resending the code', async ({ page, ...app }) => {
  await page.clock.install();
  await app.launchApp({ route: { name: 'SignInCode', params: { email: createEmailAddress() } } });
  await page.clock.fastForward('01:00');
  await app.saveScreenshot('auth-resend', 'auth.code.resend');

  await app.captureSubmission('auth-resend', 'requestSignInCode', () => app.pressButtons('auth.code.resend'));
});
