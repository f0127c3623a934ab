import LocateOff from 'lucide-react-native/icons/locate-off';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationStore } from '../../catalog/locationStore';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Banner } from '../../components/display/Banner';
import { Icon } from '../../components/display/Icon';
import { Row } from '../../components/layout/Row';
import { useStackNavigation } from '../../routes';
import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import { FilterButton } from './filters/FilterButton';
import { QuickFilters } from './filters/QuickFilters';
import { useLocateUser } from './useLocateUser';
import { useOverlayStyles } from './useOverlayStyles';

function LocationBanner(): ReactNode {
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
}

export const MapHeader = memo(function MapHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const overlayStyles = useOverlayStyles();
  const navigation = useStackNavigation();

  return (
    <>
      <Row gap="sm" style={overlayStyles.row}>
        <Touchable onPress={() => navigation.navigate('Search')} style={styles.searchBar}>
          <Icon icon={Search} color="textSecondary" />
          <AppText color="textMuted" numberOfLines={1}>
            {t('map.search')}
          </AppText>
        </Touchable>
        <FilterButton variant="floating" />
      </Row>
      <QuickFilters />
      <LocationBanner />
    </>
  );
});

const useStyles = createStylesHook(({ colors, elevation }) => ({
  searchBar: {
    ...elevation.floating,
    flex: 1,
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
