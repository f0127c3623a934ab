import { updateProfileSchema, type User } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCallableMutation } from '../../api/useCallableMutation';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Field } from '../../components/forms/Field';
import { useFormExit } from '../../components/forms/useFormExit';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { showToast } from '../../components/overlays/toastStore';
import { usePhotoUpload } from '../../components/photos/usePhotoUpload';
import { DisplayNameField } from '../../components/profile/DisplayNameField';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { GuestScreen } from '../../components/states/GuestScreen';
import { formatHandle } from '../../i18n/textFormat';
import { useCurrentUser } from '../../session/sessionStore';
import { AvatarField } from './AvatarField';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const header = <StackHeader title={t('profile.edit.title')} />;

  return user ? <ProfileForm user={user} header={header} /> : <GuestScreen feature="profile" header={header} />;
}

function ProfileForm({ user, header }: { user: User; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const update = useCallableMutation('updateProfile');
  const upload = usePhotoUpload('avatar');
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(updateProfileSchema),
    defaultValues: { displayName: user.displayName, avatarPhotoId: user.avatarPhotoId },
  });
  const storedAvatar = useController({ control, name: 'avatarPhotoId' }).field;
  const exitForm = useFormExit(formState.isDirty || upload.photo !== null);

  function handleSuccess(): void {
    showToast(t('profile.edit.saved'));
    exitForm();
  }

  const submitForm = handleSubmit(({ displayName, avatarPhotoId }) => {
    update.mutate({ displayName, avatarPhotoId: upload.photoId ?? avatarPhotoId }, { onSuccess: handleSuccess });
  });

  const footer = (
    <>
      <ErrorBanner error={update.error} />
      <Button
        label={t('common.actions.save')}
        isLoading={update.isPending || upload.isUploading}
        isDisabled={Boolean(upload.photo?.errorCode)}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <AvatarField
        displayName={user.displayName}
        storedPhotoId={storedAvatar.value}
        upload={upload}
        onRemoveStoredPhoto={() => storedAvatar.onChange(null)}
      />
      <DisplayNameField control={control} name="displayName" />
      <Field label={t('auth.account.handle')} hint={t('profile.edit.handleHint')}>
        <AppText variant="bodyStrong">{formatHandle(user.handle)}</AppText>
      </Field>
    </Screen>
  );
}
