import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { FilterSheet } from './FilterSheet';
import { useActiveFilters } from './useActiveFilters';

export function FilterButton({ variant }: { variant?: 'outlined' | 'floating' }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = useActiveFilters().length;

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={activeCount > 0 ? t('filters.buttonActive', { count: activeCount }) : t('filters.title')}
        variant={variant}
        badgeCount={activeCount}
        onPress={() => setIsSheetOpen(true)}
      />
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
