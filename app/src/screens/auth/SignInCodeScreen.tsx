import { getErrorCode, LIMITS } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import type { StackScreenProps } from '../../routes';
import { useServices } from '../../services/appServices';
import { AuthIntro } from './AuthIntro';
import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';
import { useCodeSignIn } from './useCodeSignIn';
import { useCompleteSignIn } from './useCompleteSignIn';

export function SignInCodeScreen({ navigation, route }: StackScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { system } = useServices();
  const completeSignIn = useCompleteSignIn();
  const [code, setCode] = useState('');
  const signIn = useCodeSignIn(email);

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

  // A failed request says nothing about the code, so it does not mark the field as invalid.
  const isCodeRefused = getErrorCode(signIn.error).startsWith('code-');
  const footer = (
    <>
      {!isCodeRefused && <ErrorBanner error={signIn.error} />}
      <Button label={t('common.actions.signIn')} isLoading={signIn.isPending} onPress={() => submitCode(code)} />
    </>
  );

  return (
    <Screen header={<StackHeader />} footer={footer}>
      <AuthIntro
        title={t('auth.code.title')}
        message={t('auth.code.message', { email, minutes: LIMITS.signInCodeLifetimeMinutes })}
      />
      <CodeField code={code} error={isCodeRefused ? signIn.error : null} onChange={changeCode} />
      <Row gap="md" justify="space-between">
        <ResendCode email={email} onSent={() => changeCode('')} />
        <TextButton label={t('auth.code.changeEmail')} onPress={() => navigation.goBack()} />
      </Row>
    </Screen>
  );
}
