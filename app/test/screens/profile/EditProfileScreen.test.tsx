import { AppError } from '@drehpunkt/domain';
import { screen } from '@testing-library/react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { createUploadRefusal } from '../../support/fakePhotoServices';
import { renderApp } from '../../support/renderApp';
import { currentUser } from './profileFixtures';

async function renderForm() {
  const updateProfile = jest.fn();
  const app = await renderApp({
    route: 'EditProfile',
    currentUser: { ...currentUser, avatarPhotoId: 'avatar-1' },
    callables: { updateProfile },
  });
  return { ...app, updateProfile };
}

async function chooseAvatar(user) {
  await user.press(screen.getByRole('button', { name: 'Choose a picture' }));
  await user.press(await screen.findByRole('button', { name: /library/i }));
  await advanceTimers(1000);
}

function pressSave(user) {
  return user.press(screen.getByRole('button', { name: 'Save' }));
}

it('saves a new display name and keeps the avatar', async () => {
  const { user, updateProfile } = await renderForm();

  await user.paste(screen.getByLabelText('Display name'), ' Ayşe ');
  await pressSave(user);

  expect(updateProfile).toHaveBeenCalledWith({ displayName: 'Ayşe', avatarPhotoId: 'avatar-1' });
});

it('saves an uploaded avatar', async () => {
  const { user, updateProfile } = await renderForm();

  await chooseAvatar(user);
  await pressSave(user);

  expect(updateProfile).toHaveBeenCalledWith({ displayName: 'Alice', avatarPhotoId: 'photo-1' });
});

it('removes the avatar', async () => {
  const { user, updateProfile } = await renderForm();

  await user.press(screen.getByRole('button', { name: 'Remove picture' }));
  await pressSave(user);

  expect(updateProfile).toHaveBeenCalledWith({ displayName: 'Alice', avatarPhotoId: null });
});

it('disables saving after a failed upload', async () => {
  const { user, services } = await renderForm();
  services.photoFiles.uploadFile.mockResolvedValue(createUploadRefusal('photo-invalid'));

  await chooseAvatar(user);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('requires a display name', async () => {
  const { user } = await renderForm();

  await user.clear(screen.getByLabelText('Display name'));
  await pressSave(user);

  expect(await screen.findByText('Please fill this in.')).toBeVisible();
});

it('keeps the input after a failed save', async () => {
  const { user, updateProfile } = await renderForm();
  updateProfile.mockRejectedValue(new AppError('offline', 'No connection'));

  await user.paste(screen.getByLabelText('Display name'), 'Ayşe');
  await pressSave(user);

  expect(await screen.findByText(/You're offline/)).toBeVisible();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ayşe');
});

it('asks before a changed form is left', async () => {
  const { user } = await renderForm();

  await user.paste(screen.getByLabelText('Display name'), 'Ayşe');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});
