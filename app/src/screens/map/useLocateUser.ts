import { useTranslation } from 'react-i18next';
import { requestLocationPermission, useLocationStore } from '../../catalog/locationStore';
import { requestCenterOnUser } from '../../catalog/mapStore';
import { showToast } from '../../components/overlays/toastStore';
import { useServices } from '../../services/appServices';

/** Returns a function that centres the map on the user, and first asks for whatever that needs. */
export function useLocateUser(): () => void {
  const { t } = useTranslation();
  const { location, system, reportError } = useServices();

  return () => {
    const { permission, isUnavailable, position } = useLocationStore.getState();
    requestCenterOnUser();
    if (permission === 'blocked') system.openSettings().catch(reportError);
    else if (permission !== 'granted') requestLocationPermission(location).catch(reportError);
    else if (isUnavailable) location.openServiceSettings().catch(reportError);
    else if (!position) showToast(t('map.locating'));
  };
}
