import { AMENITIES, type Amenity } from '@drehpunkt/domain';
import Check from 'lucide-react-native/icons/check';
import Droplets from 'lucide-react-native/icons/droplets';
import Drumstick from 'lucide-react-native/icons/drumstick';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Tag } from '../../components/display/Tag';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { AMENITY_ICONS } from '../../components/shops/amenityIcons';
import { formatAddress } from '../../i18n/textFormat';
import { AddFactButton } from './AddFactButton';
import type { ShopDetail } from './useShopDetail';

export function ShopFacts({ detail }: { detail: ShopDetail }): ReactNode {
  const { t } = useTranslation();
  const { summary } = detail;
  const hasUnknownAmenity = AMENITIES.some((amenity) => summary[amenity] === null);
  const meats = summary.meats.map((meat) => t(`common.meats.${meat}`)).join(' · ');
  const sauces = summary.sauces.map((sauce) => t(`common.sauces.${sauce}`)).join(' · ');

  return (
    <>
      <Section
        title={t('common.groups.amenities')}
        trailing={hasUnknownAmenity && <AddFactButton detail={detail} fact="amenities" />}
      >
        <ListCard>
          {AMENITIES.map((amenity) => (
            <AmenityRow key={amenity} detail={detail} amenity={amenity} />
          ))}
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon={Drumstick}
          title={t('common.groups.meats')}
          subtitle={meats || t('shop.info.unknown')}
          trailing={!meats && <AddFactButton detail={detail} fact="meats" isIconOnly />}
        />
        <ListRow
          icon={Droplets}
          title={t('common.groups.sauces')}
          subtitle={sauces || t('shop.info.unknown')}
          trailing={!sauces && <AddFactButton detail={detail} fact="sauces" isIconOnly />}
        />
        <ListRow
          icon={MapPin}
          title={t('shop.info.address')}
          subtitle={formatAddress(summary)}
          trailing={!summary.street && <AddFactButton detail={detail} fact="address" isIconOnly />}
        />
      </ListCard>
    </>
  );
}

function AmenityRow({ detail, amenity }: { detail: ShopDetail; amenity: Amenity }): ReactNode {
  const { t } = useTranslation();
  const value = detail.summary[amenity];
  const source = amenity === 'halal' && value !== null ? detail.shop?.factSources.halal : undefined;

  return (
    <ListRow
      icon={AMENITY_ICONS[amenity]}
      tone={value ? 'accent' : 'neutral'}
      title={t(`common.amenities.${amenity}`)}
      subtitle={source && t(`shop.info.sources.${source}`)}
      trailing={<AmenityValue value={value} />}
    />
  );
}

function AmenityValue({ value }: { value: boolean | null }): ReactNode {
  const { t } = useTranslation();
  if (value === null) {
    return (
      <AppText variant="caption" color="textMuted" style={styles.unknown}>
        {t('shop.info.unknown')}
      </AppText>
    );
  }
  return value ? <Tag tone="success" icon={Check} label={t('facts.yes')} /> : <Tag icon={X} label={t('facts.no')} />;
}

const styles = StyleSheet.create({
  unknown: { maxWidth: '40%' },
});
