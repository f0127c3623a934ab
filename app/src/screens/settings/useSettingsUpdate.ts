import type { UserSettings } from '@drehpunkt/domain';
import { useState } from 'react';
import { showErrorToast } from '../../components/overlays/toastStore';
import { useServices } from '../../services/appServices';
import { getCurrentUser, setCurrentUser } from '../../session/sessionStore';
import { useSettingsStore } from '../../session/settingsStore';

type SettingsChange = Partial<UserSettings>;

interface SettingsUpdate {
  /** Values that the server has not confirmed yet, so that a control can show them at once. */
  pendingSettings: SettingsChange;
  updateSettings: (change: SettingsChange) => void;
}

/**
 * A guest's change applies at once. A user's change applies after the server has stored it, because a change of the
 * layout direction reloads the app, which would drop an unsent write.
 */
export function useSettingsUpdate(): SettingsUpdate {
  const { backend } = useServices();
  const [pendingChanges, setPendingChanges] = useState<SettingsChange[]>([]);

  async function updateAccount(userId: string, change: SettingsChange): Promise<void> {
    setPendingChanges((changes) => [...changes, change]);
    try {
      await backend.updateDocument(`users/${userId}`, change);
      // The snapshot listener reports the write later; without this the control would flip back in between.
      const user = getCurrentUser();
      if (user?.id === userId) setCurrentUser({ ...user, ...change });
    } finally {
      setPendingChanges((changes) => changes.filter((pendingChange) => pendingChange !== change));
    }
  }

  function updateSettings(change: SettingsChange): void {
    const user = getCurrentUser();
    if (user) updateAccount(user.id, change).catch(showErrorToast);
    else useSettingsStore.setState(change);
  }

  return { pendingSettings: Object.assign({}, ...pendingChanges), updateSettings };
}
