import { AppError, LIMITS, type User } from '@drehpunkt/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import type { StackScreenProps } from '../../routes';
import { useServices } from '../../services/appServices';
import type { Backend } from '../../services/backend';
import { AuthIntro } from './AuthIntro';
import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';
import { useCompleteSignIn } from './useCompleteSignIn';

/** Returns `null` for an address that has no account yet. */
async function signInWithCode(backend: Backend, email: string, code: string): Promise<User | null> {
  if (code.length < LIMITS.signInCodeLength) throw new AppError('code-incomplete', `code has ${code.length} digits`);
  const { customToken, user } = await backend.callFunction('verifySignInCode', { email, code });
  await backend.signIn(customToken);
  return user;
}

export function SignInCodeScreen({ navigation, route }: StackScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { backend, system } = useServices();
  const completeSignIn = useCompleteSignIn();
  const [code, setCode] = useState('');
  const signIn = useMutation({ mutationFn: (enteredCode: string) => signInWithCode(backend, email, enteredCode) });

  function submitCode(enteredCode: string): void {
    signIn.mutate(enteredCode, {
      onSuccess: (user) => (user ? completeSignIn(user) : navigation.replace('CreateAccount')),
      onError: () => system.triggerHaptic('error'),
    });
  }

  function changeCode(digits: string): void {
    if (signIn.isPending || digits === code) return;
    // Digits typed or pasted after a complete code start a new one.
    const isAppended = code.length === LIMITS.signInCodeLength && digits.startsWith(code);
    const nextCode = (isAppended ? digits.slice(code.length) : digits).slice(0, LIMITS.signInCodeLength);
    setCode(nextCode);
    signIn.reset();
    if (nextCode.length === LIMITS.signInCodeLength) submitCode(nextCode);
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button label={t('common.actions.signIn')} isLoading={signIn.isPending} onPress={() => submitCode(code)} />
      }
    >
      <AuthIntro
        title={t('auth.code.title')}
        message={t('auth.code.message', { email, minutes: LIMITS.signInCodeLifetimeMinutes })}
      />
      <CodeField code={code} error={signIn.error} onChange={changeCode} />
      <Row gap="md" justify="space-between">
        <ResendCode email={email} onSent={() => changeCode('')} />
        <TextButton label={t('auth.code.changeEmail')} onPress={() => navigation.goBack()} />
      </Row>
    </Screen>
  );
}
