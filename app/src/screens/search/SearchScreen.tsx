import type { SearchResult } from '@drehpunkt/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../api/deviceState';
import { showAreaOnMap, showShopOnMap } from '../../catalog/mapStore';
import { addRecentSearch } from '../../catalog/search/recentSearchStore';
import { useGeoSearch } from '../../catalog/search/useGeoSearch';
import { useAllShops } from '../../catalog/useCatalog';
import { Banner } from '../../components/display/Banner';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../routes';
import { SPACING } from '../../theme';
import { SearchHeader } from './SearchHeader';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

const AREA_RADII_METERS = { town: 3000, district: 1200, postcode: 1000, street: 400 };

export function SearchScreen({ navigation }: StackScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isOnline = useIsOnline();
  const catalog = useAllShops();
  const search = useGeoSearch(text, catalog.data?.length ?? 0);

  function selectResult(result: SearchResult): void {
    addRecentSearch(result);
    if (result.kind === 'shop') showShopOnMap({ ...result.location, id: result.id });
    else showAreaOnMap(result.location, AREA_RADII_METERS[result.kind]);
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  return (
    <Screen
      header={<SearchHeader text={text} onChangeText={setText} onBack={navigation.goBack} />}
      isScrollable={false}
    >
      {(!isOnline || catalog.error) && (
        <Banner
          icon={WifiOff}
          title={isOnline ? t('common.refreshFailed') : t('common.offline.title')}
          message={t('search.offline')}
          action={isOnline ? { label: t('common.actions.retry'), onPress: catalog.refetch } : undefined}
          style={styles.banner}
        />
      )}
      {text.trim() === '' ? (
        <SearchSuggestions onSelect={selectResult} />
      ) : (
        <SearchResults query={search} catalog={catalog} onSelect={selectResult} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.screen, marginTop: SPACING.sm },
});
