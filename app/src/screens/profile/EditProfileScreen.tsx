import { updateProfileSchema, type User } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCallableMutation } from '../../api/useCallableMutation';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { showToast } from '../../components/overlays/toastStore';
import { usePhotoUpload } from '../../components/photos/usePhotoUpload';
import { formatHandle } from '../../components/profile/formatHandle';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { useStackNavigation } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { AvatarField } from './AvatarField';
import { GuestProfile } from './ProfileStates';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const header = <StackHeader title={t('profile.edit.title')} />;

  return user ? <ProfileForm user={user} header={header} /> : <GuestProfile header={header} />;
}

function ProfileForm({ user, header }: { user: User; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const update = useCallableMutation('updateProfile');
  const upload = usePhotoUpload('avatar');
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(updateProfileSchema),
    defaultValues: { displayName: user.displayName, avatarPhotoId: user.avatarPhotoId },
  });
  const storedAvatar = useController({ control, name: 'avatarPhotoId' }).field;
  const { allowExit } = useDiscardConfirmation(formState.isDirty || upload.photo !== null);

  function handleSuccess(): void {
    showToast(t('profile.edit.saved'));
    allowExit();
    navigation.goBack();
  }

  const submitForm = handleSubmit(({ displayName, avatarPhotoId }) => {
    update.mutate({ displayName, avatarPhotoId: upload.photoId ?? avatarPhotoId }, { onSuccess: handleSuccess });
  });

  const saveButton = (
    <Button
      label={t('common.actions.save')}
      isLoading={update.isPending || upload.isUploading}
      isDisabled={Boolean(upload.photo?.errorCode)}
      onPress={submitForm}
    />
  );
  return (
    <Screen header={header} footer={saveButton}>
      <AvatarField
        displayName={user.displayName}
        storedPhotoId={storedAvatar.value}
        upload={upload}
        onRemoveStoredPhoto={() => storedAvatar.onChange(null)}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.account.displayName')}
        hint={t('auth.account.displayNameHint')}
        icon={UserRound}
        autoComplete="given-name"
      />
      <ErrorBanner error={update.error} />
      <Field label={t('auth.account.handle')} hint={t('profile.edit.handleHint')}>
        <AppText variant="bodyStrong">{formatHandle(user.handle)}</AppText>
      </Field>
    </Screen>
  );
}
