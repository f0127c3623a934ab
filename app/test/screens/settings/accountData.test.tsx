import { AppError } from '@drehpunkt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { renderApp } from '../../support/renderApp';
import { storeQueuedVisit } from '../../support/storeQueuedVisit';
import { currentUser } from '../profile/profileFixtures';

function createRejection(code) {
  return () => Promise.reject(new AppError(code, 'Injected failure'));
}

describe('export', () => {
  const FILE = { fileName: 'drehpunkt.json', content: '{}' };

  async function startExport(exportAccountData) {
    const app = await renderApp({ route: 'Settings', currentUser, callables: { exportAccountData } });
    await app.user.press(screen.getByRole('button', { name: /Export my data/ }));
    await advanceTimers();
    return app;
  }

  it('passes the file to the share sheet', async () => {
    const { services } = await startExport(() => FILE);

    expect(services.exportFiles.shareFile).toHaveBeenCalledWith(FILE);
  });

  it('names the daily limit', async () => {
    await startExport(createRejection('export-daily-limit'));

    expect(await screen.findByText(/export your data 5 times a day/)).toBeOnTheScreen();
  });

  it('deletes the file at sign-out', async () => {
    const { services, user } = await startExport(() => FILE);

    await user.press(screen.getByRole('button', { name: 'Sign out' }));
    await advanceTimers();

    expect(services.exportFiles.deleteFiles).toHaveBeenCalled();
  });

  it('discards a response that arrives after sign-out', async () => {
    const { services, user } = await startExport(() => new Promise((resolve) => setTimeout(resolve, 5000, FILE)));

    await user.press(screen.getByRole('button', { name: 'Sign out' }));
    await advanceTimers(5000);

    expect(services.exportFiles.shareFile).not.toHaveBeenCalled();
  });
});

describe('DeleteAccountScreen', () => {
  async function submitDeletion(deleteAccount, text = 'delete') {
    const callables = { deleteAccount, logVisit: createRejection('offline') };
    const app = await renderApp({ route: 'DeleteAccount', currentUser, callables });
    await app.user.paste(screen.getByLabelText('Type “DELETE” to confirm'), text);
    await app.user.press(screen.getByRole('button', { name: 'Delete my account' }));
    await advanceTimers();
    return app;
  }

  async function readStorage() {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  }

  it('asks a guest to sign in', async () => {
    await renderApp({ route: 'DeleteAccount' });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('sends nothing without the confirmation word', async () => {
    const deleteAccount = jest.fn();

    await submitDeletion(deleteAccount, 'yes');

    expect(screen.getByText('Type the word shown above.')).toBeVisible();
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  it('accepts the word of the account language', async () => {
    const deleteAccount = jest.fn();
    const turkishUser = { ...currentUser, language: 'tr' };
    const { user } = await renderApp({
      route: 'DeleteAccount',
      currentUser: turkishUser,
      callables: { deleteAccount },
    });

    await user.paste(screen.getByLabelText('Onaylamak için “SİL” yaz'), 'SIL');
    await user.press(screen.getByRole('button', { name: 'Hesabımı sil' }));

    expect(await screen.findByText('Hesabın silindi.')).toBeOnTheScreen();
  });

  it('signs out and closes', async () => {
    const { backend } = await submitDeletion(() => null);

    expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
    expect(backend.signOut).toHaveBeenCalled();
    expect(screen.queryByText('Leaving for good?')).not.toBeOnTheScreen();
  });

  it('stays signed in and keeps the word when the request fails', async () => {
    const { backend } = await submitDeletion(createRejection('offline'));

    expect(await screen.findByText(/You're offline/)).toBeVisible();
    expect(screen.getByDisplayValue('delete')).toBeVisible();
    expect(backend.signOut).not.toHaveBeenCalled();
  });

  it.each([
    ['is pending', () => new Promise(() => {})],
    ['has timed out', createRejection('offline')],
  ])('erases the device when the account disappears and the request %s', async (_state, deleteAccount) => {
    await storeQueuedVisit();
    const { backend } = await submitDeletion(deleteAccount);

    await act(() => backend.deleteDocument(`users/${currentUser.id}`));

    expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
    expect(await readStorage()).not.toContain(currentUser.id);
  });
});
