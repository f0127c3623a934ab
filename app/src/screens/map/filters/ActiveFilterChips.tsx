import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateShopFilter } from '../../../catalog/filterStore';
import { Chip } from '../../../components/controls/Chip';
import { ChipScrollView } from '../../../components/controls/ChipScrollView';
import { useActiveFilters } from './useActiveFilters';

export function ActiveFilterChips(): ReactNode {
  const { t } = useTranslation();
  const activeFilters = useActiveFilters();
  if (activeFilters.length === 0) return null;

  return (
    <ChipScrollView>
      {activeFilters.map(({ label, removal }) => (
        <Chip
          key={label}
          label={label}
          accessibilityLabel={t('filters.remove', { name: label })}
          isSelected
          trailingIcon={X}
          onPress={() => updateShopFilter(removal)}
        />
      ))}
    </ChipScrollView>
  );
}
