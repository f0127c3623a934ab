import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setMapMode } from '../../../catalog/mapStore';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { useStackNavigation } from '../../../routes';
import { useTheme } from '../../../theme';
import { RecommendationList } from './RecommendationList';

export function RecommendationsButton(): ReactNode {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const navigation = useStackNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openShop(shopId: string): void {
    setIsSheetOpen(false);
    navigation.navigate('ShopDetail', { shopId });
  }

  function showList(): void {
    setIsSheetOpen(false);
    setMapMode('list');
  }

  return (
    <>
      <Button
        label={t('recommendations.title')}
        icon={Flame}
        isCompact
        onPress={() => setIsSheetOpen(true)}
        style={elevation.floating}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('recommendations.title')}>
        <RecommendationList onShopPress={openShop} onShowList={showList} />
      </Sheet>
    </>
  );
}
