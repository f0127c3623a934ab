import { randomUUID } from 'node:crypto';
import { saveDeviceToken } from '../../src/integrations/deviceTokens';
import { uploadPhoto } from '../../src/services/media/storePhoto';
import { createImage } from '../media/mediaBackend';
import { createTestBackend } from '../support/testBackend';
import { db } from '../support/testProject';

export const IDENTITY = { email: 'deniz@example.org', handle: 'deniz_44', displayName: 'Deniz Demo' };

export function createAccountBackend() {
  const backend = createTestBackend({
    pushSender: { register: (token) => saveDeviceToken(db, token), send: async () => {} },
  });

  async function requestCode(email: string) {
    await backend.callFunction('requestSignInCode', null, { email, language: 'en' });
    return backend.sentMails.at(-1).text.slice(0, 6);
  }

  async function signIn(email: string) {
    await backend.callFunction('verifySignInCode', null, { email, code: await requestCode(email) });
    return (await db.collection('emailAccounts').where('email', '==', email).get()).docs[0].get('userId');
  }

  return {
    ...backend,
    requestCode,
    /** Returns the user id. */
    signIn,
    /** Returns the user id. */
    async signUp({ email, handle, displayName } = IDENTITY) {
      const userId = await signIn(email);
      // Firebase Authentication creates this user when the app redeems the custom token.
      await backend.context.auth.createUser({ uid: userId });
      await backend.callFunction('createAccount', userId, { handle, displayName, language: 'en', theme: 'dark' });
      return userId;
    },
    /** Returns the photo id. */
    async uploadPhoto(userId: string, purpose: string) {
      const bytes = await createImage(40, 30).jpeg().toBuffer();
      return (await uploadPhoto(backend.context, { id: userId }, { uploadId: randomUUID(), purpose }, bytes)).id;
    },
    listCallableNames() {
      return Object.keys(backend.functions).filter((name) => backend.functions[name].__endpoint.callableTrigger);
    },
  };
}
