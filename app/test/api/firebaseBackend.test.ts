import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createFirebaseBackend } from '../../src/api/firebaseBackend';

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));

it('restarts the network of Firestore when the device reconnects', () => {
  const firestore = {};
  createFirebaseBackend({ firestore });

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(disableNetwork.mock.calls).toEqual([[firestore]]);
  expect(enableNetwork.mock.calls).toEqual([[firestore]]);
});
