import { AMENITIES, EMPTY_FILTER, MEATS, SAUCES } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { updateShopFilter, useShopFilter } from '../../../catalog/filterStore';
import { Button } from '../../../components/controls/Button';
import { CheckboxChips } from '../../../components/controls/ChipGroups';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { TextButton } from '../../../components/controls/TextButton';
import { Column } from '../../../components/layout/Column';
import { Section } from '../../../components/layout/Section';
import { Sheet } from '../../../components/overlays/Sheet';
import { AMENITY_ICONS } from '../../../components/shops/amenityIcons';
import { SPACING } from '../../../theme';
import { PriceLimitSection } from './PriceLimitSection';
import { useVisibleShops } from './useVisibleShops';

/** Every change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isDraggable={false}
      title={t('filters.title')}
      headerAction={<TextButton label={t('filters.reset')} onPress={() => updateShopFilter(EMPTY_FILTER)} />}
      footer={<ShowShopsButton onPress={onClose} />}
    >
      <FilterSections />
      <PriceLimitSection />
    </Sheet>
  );
}

function FilterSections(): ReactNode {
  const { t } = useTranslation();
  const filter = useShopFilter();

  return (
    <>
      <Column style={styles.switchRow}>
        <SwitchRow
          title={t('filters.openNow')}
          value={filter.isOpenNow}
          onChange={(isOpenNow) => updateShopFilter({ isOpenNow })}
        />
      </Column>
      <Section title={t('common.groups.meats')} variant="overline">
        <CheckboxChips
          options={MEATS}
          getLabel={(meat) => t(`common.meats.${meat}`)}
          values={filter.meats}
          onChange={(meats) => updateShopFilter({ meats })}
        />
      </Section>
      <Section title={t('common.groups.sauces')} variant="overline">
        <CheckboxChips
          options={SAUCES}
          getLabel={(sauce) => t(`common.sauces.${sauce}`)}
          values={filter.sauces}
          onChange={(sauces) => updateShopFilter({ sauces })}
        />
      </Section>
      <Section title={t('common.groups.amenities')} variant="overline">
        <CheckboxChips
          options={AMENITIES}
          getLabel={(amenity) => t(`common.amenities.${amenity}`)}
          getIcon={(amenity) => AMENITY_ICONS[amenity]}
          values={filter.amenities}
          onChange={(amenities) => updateShopFilter({ amenities })}
        />
      </Section>
    </>
  );
}

function ShowShopsButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { query, matchingShops } = useVisibleShops();
  if (!query.data) return <Button label={t('common.actions.done')} onPress={onPress} />;
  if (matchingShops.length === 0) return <Button label={t('filters.noShops')} variant="secondary" onPress={onPress} />;
  return <Button label={t('filters.showShops', { count: matchingShops.length })} onPress={onPress} />;
}

const styles = StyleSheet.create({
  switchRow: { marginVertical: -SPACING.md },
});
