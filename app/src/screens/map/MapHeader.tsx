import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Row } from '../../components/layout/Row';
import { useStackNavigation } from '../../routes';
import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import { FilterButton } from './filters/FilterButton';
import { QuickFilters } from './filters/QuickFilters';
import { useOverlayStyles } from './useOverlayStyles';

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
