import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../../components/overlays/toastStore';
import { useServices } from '../../services/appServices';
import { getCurrentUser } from '../../session/sessionStore';

/** The callable's own timeout, because an export reads the whole history. */
const EXPORT_TIMEOUT_MS = 60_000;

export function useDataExport(): { exportData: () => void; isExporting: boolean } {
  const { backend, exportFiles } = useServices();

  async function shareExport(): Promise<void> {
    const userId = getCurrentUser()?.id;
    const file = await backend.callFunction('exportAccountData', {}, EXPORT_TIMEOUT_MS);
    // A response that arrives after sign-out must not be stored on the device.
    if (getCurrentUser()?.id === userId) await exportFiles.shareFile(file);
  }

  const { mutate, isPending } = useMutation({ mutationFn: shareExport, onError: showErrorToast });
  return { exportData: () => mutate(), isExporting: isPending };
}
