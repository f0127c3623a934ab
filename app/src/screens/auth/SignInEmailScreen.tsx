import { getErrorCode, requestSignInCodeSchema } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCallableMutation } from '../../api/useCallableMutation';
import { Button } from '../../components/controls/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { showErrorToast } from '../../components/overlays/toastStore';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import type { StackScreenProps } from '../../routes';
import { useSettingsStore } from '../../session/settingsStore';
import { AuthIntro } from './AuthIntro';

const formSchema = requestSignInCodeSchema.pick(['email']);

export function SignInEmailScreen({ navigation }: StackScreenProps<'SignInEmail'>): ReactNode {
  const { t } = useTranslation();
  const language = useSettingsStore((settings) => settings.language);
  const codeRequest = useCallableMutation('requestSignInCode');
  const { control, handleSubmit } = useForm({ resolver: yupResolver(formSchema), defaultValues: { email: '' } });

  const submitForm = handleSubmit(({ email }) => {
    codeRequest.mutate(
      { email, language },
      {
        onSuccess: () => navigation.navigate('SignInCode', { email }),
        onError: (error) => {
          // The code sent within the last minute is still valid.
          if (getErrorCode(error) !== 'code-interval-limit') return;
          showErrorToast(error);
          navigation.navigate('SignInCode', { email });
        },
      },
    );
  });

  const footer = (
    <>
      <ErrorBanner error={codeRequest.error} />
      <Button label={t('auth.email.submit')} isLoading={codeRequest.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen header={<StackHeader dismissal="close" />} footer={footer}>
      <AuthIntro title={t('auth.email.title')} message={t('auth.email.message')} />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        hint={t('auth.email.hint')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
