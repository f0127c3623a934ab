import { AMENITIES, type ShopSummary } from '@drehpunkt/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Tag } from '../../components/display/Tag';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../i18n/formatters';
import { formatAddress } from '../../i18n/textFormat';
import { TodayHours } from './TodayHours';
import type { ShopDetail } from './useShopDetail';

export function ShopHeadline({ detail }: { detail: ShopDetail }): ReactNode {
  return (
    <Column>
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {detail.summary.name}
        </AppText>
        <RatingAndAddress shop={detail.summary} />
      </Column>
      <TodayHours detail={detail} />
      <ShopTags shop={detail.summary} />
    </Column>
  );
}

function RatingAndAddress({ shop }: { shop: ShopSummary }): ReactNode {
  const { t } = useTranslation();
  const rating = useFormatters().formatRating(shop.ratingAvg);
  const isRated = shop.ratingCount > 0;

  return (
    <Row gap="sm">
      {isRated && (
        <Row accessible role="img" aria-label={t('common.stars', { stars: rating })} gap="xs">
          <Icon icon={Star} size={16} color="accent" isFilled />
          <AppText variant="bodyStrong">{rating}</AppText>
        </Row>
      )}
      <AppText variant="caption" color="textMuted">
        {isRated ? t('shop.reviews.ratingCount', { count: shop.ratingCount }) : t('common.shop.unrated')}
        {` · ${formatAddress({ ...shop, postcode: '' })}`}
      </AppText>
    </Row>
  );
}

function ShopTags({ shop }: { shop: ShopSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" isWrapping>
      {AMENITIES.filter((amenity) => shop[amenity]).map((amenity) => (
        <Tag key={amenity} label={t(`common.amenities.${amenity}`)} />
      ))}
      {shop.meats.map((meat) => (
        <Tag key={meat} label={t(`common.meats.${meat}`)} />
      ))}
    </Row>
  );
}
