import LocateOff from 'lucide-react-native/icons/locate-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocationStore } from '../../catalog/locationStore';
import type { CatalogQuery } from '../../catalog/useCatalog';
import { Banner } from '../../components/display/Banner';
import { ToastView } from '../../components/overlays/ToastHost';
import { useToastStore } from '../../components/overlays/toastStore';
import { CatalogBanner } from './CatalogBanner';
import { useLocateUser } from './useLocateUser';
import { useOverlayStyles } from './useOverlayStyles';

const LocationBanner = memo(function LocationBanner(): ReactNode {
  const { t } = useTranslation();
  const overlayStyles = useOverlayStyles();
  const locateUser = useLocateUser();
  const isDenied = useLocationStore(({ permission }) => permission !== 'granted' && permission !== 'checking');
  const isUnavailable = useLocationStore((state) => state.isUnavailable);
  if (!isDenied && !isUnavailable) return null;

  return (
    <Banner
      icon={LocateOff}
      message={isDenied ? t('map.location.denied') : t('map.location.unavailable')}
      action={{ label: t('map.location.enable'), onPress: locateUser }}
      style={overlayStyles.banner}
    />
  );
});

/** The banners below the map's header. A top toast replaces them, since both together would cover the selected pin. */
export function MapNotices({ catalog }: { catalog: CatalogQuery }): ReactNode {
  const overlayStyles = useOverlayStyles();
  const toast = useToastStore((state) => state.toast);

  if (toast?.edge === 'top') {
    return (
      <View style={overlayStyles.row}>
        <ToastView {...toast} />
      </View>
    );
  }
  return (
    <>
      <LocationBanner />
      <CatalogBanner catalog={catalog} />
    </>
  );
}
