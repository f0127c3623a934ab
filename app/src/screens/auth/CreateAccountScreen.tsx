import { createAccountSchema, getErrorCode, LIMITS } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCallableMutation } from '../../api/useCallableMutation';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { FormTextField } from '../../components/forms/FormTextField';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { DisplayNameField } from '../../components/profile/DisplayNameField';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import type { StackScreenProps } from '../../routes';
import { useSettingsStore } from '../../session/settingsStore';
import { AuthIntro } from './AuthIntro';
import { useCompleteSignIn } from './useCompleteSignIn';

const formSchema = createAccountSchema.pick(['handle', 'displayName']);

export function CreateAccountScreen({ navigation }: StackScreenProps<'CreateAccount'>): ReactNode {
  const { t } = useTranslation();
  const { language, theme } = useSettingsStore();
  const completeSignIn = useCompleteSignIn();
  const creation = useCallableMutation('createAccount');
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { handle: '', displayName: '' },
  });

  function handleError(error: Error): void {
    if (getErrorCode(error) === 'handle-taken') setError('handle', { message: 'handle-taken' });
  }

  const submitForm = handleSubmit((values) => {
    creation.mutate({ ...values, language, theme }, { onSuccess: completeSignIn, onError: handleError });
  });

  const footer = (
    <>
      {getErrorCode(creation.error) !== 'handle-taken' && <ErrorBanner error={creation.error} />}
      <Button label={t('auth.account.submit')} isLoading={creation.isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen header={<StackHeader />} footer={footer}>
      <AuthIntro title={t('auth.account.title')} message={t('auth.account.message')} />
      <FormTextField
        control={control}
        name="handle"
        label={t('auth.account.handle')}
        hint={t('auth.account.handleHint', LIMITS)}
        icon={AtSign}
        autoCapitalize="none"
        autoComplete="username-new"
        autoCorrect={false}
      />
      <DisplayNameField control={control} name="displayName" />
      <Column>
        <AppText variant="caption" color="textSecondary">
          {t('auth.account.consent')}
        </AppText>
        <Row gap="xl">
          <TextButton
            label={t('auth.account.communityRules')}
            onPress={() => navigation.navigate('Legal', { page: 'communityRules' })}
          />
          <TextButton
            label={t('auth.account.privacy')}
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
        </Row>
      </Column>
    </Screen>
  );
}
