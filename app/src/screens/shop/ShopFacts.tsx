import { AMENITIES, type Amenity } from '@drehpunkt/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/display/AppText';
import { Tag } from '../../components/display/Tag';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { AMENITY_ICONS } from '../../components/shops/amenityIcons';
import { AddFactButton } from './AddFactButton';
import type { ShopDetail } from './useShopDetail';

export function ShopFacts({ detail }: { detail: ShopDetail }): ReactNode {
  const { t } = useTranslation();
  const { summary } = detail;
  const hasUnknownAmenity = AMENITIES.some((amenity) => summary[amenity] === null);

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
      <TagSection detail={detail} fact="meats" labels={summary.meats.map((meat) => t(`common.meats.${meat}`))} />
      <TagSection detail={detail} fact="sauces" labels={summary.sauces.map((sauce) => t(`common.sauces.${sauce}`))} />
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
  if (value === null) return <UnknownText />;
  return value ? <Tag tone="success" icon={Check} label={t('facts.yes')} /> : <Tag icon={X} label={t('facts.no')} />;
}

function TagSection({
  detail,
  fact,
  labels,
}: {
  detail: ShopDetail;
  fact: 'meats' | 'sauces';
  labels: string[];
}): ReactNode {
  const { t } = useTranslation();
  const isUnknown = labels.length === 0;

  return (
    <Section title={t(`common.groups.${fact}`)} trailing={isUnknown && <AddFactButton detail={detail} fact={fact} />}>
      <Row gap="sm" isWrapping>
        {isUnknown ? <UnknownText /> : labels.map((label) => <Tag key={label} label={label} />)}
      </Row>
    </Section>
  );
}

function UnknownText(): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textMuted">
      {t('shop.info.unknown')}
    </AppText>
  );
}
