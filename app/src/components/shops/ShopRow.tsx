import type { ShopSummary } from '@drehpunkt/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { getArtworkCategory } from '../artwork/artworkCategory';
import { Thumbnail } from '../artwork/Thumbnail';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Tag } from '../display/Tag';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { SplitRow } from '../layout/SplitRow';
import { useIsNarrowWindow } from '../layout/useIsNarrowWindow';
import { OpenStatusText } from './OpenStatusText';
import { VerifiedTag } from './VerifiedTag';

interface ShopRowProps {
  shop: ShopSummary;
  distanceMeters?: number | null;
  /** Replaces the verified tag below the price. */
  priceTag?: ReactNode;
}

/** A shop in a list or card. The caller supplies the surface and the press handler. */
export function ShopRow({ shop, distanceMeters = null, priceTag }: ShopRowProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const thumbnail = (
    <Thumbnail category={getArtworkCategory(shop.id)} photoId={shop.coverPhotoId} size={isNarrow ? 48 : 68} />
  );
  const name = (
    <AppText variant="bodyStrong" numberOfLines={2}>
      {shop.name}
    </AppText>
  );
  const tag = priceTag ?? (shop.isPriceVerified && <VerifiedTag />);

  // A price column would leave the other lines too little room.
  if (isNarrow) {
    return (
      <Row gap="md">
        {thumbnail}
        <Column isFlexible>
          <SplitRow>
            {name}
            {shop.priceCents !== null && <ShopPrice priceCents={shop.priceCents} />}
          </SplitRow>
          <ShopRating shop={shop} distanceMeters={distanceMeters} />
          <SplitRow>
            <ShopStatus shop={shop} />
            {tag}
          </SplitRow>
        </Column>
      </Row>
    );
  }

  return (
    <Row gap="md">
      {thumbnail}
      <Column isFlexible align="flex-start">
        {name}
        <ShopRating shop={shop} distanceMeters={distanceMeters} />
        <ShopStatus shop={shop} />
      </Column>
      <Column gap="xs" align="flex-end" style={styles.priceColumn}>
        <ShopPrice priceCents={shop.priceCents} />
        {tag}
      </Column>
    </Row>
  );
}

function ShopRating({ shop, distanceMeters }: { shop: ShopSummary; distanceMeters: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDistance, formatRating } = useFormatters();
  const isRated = shop.ratingCount > 0;

  return (
    <Row gap="xs" style={styles.ratingLine}>
      {isRated && <Icon icon={Star} size={14} color="accent" isFilled />}
      <AppText variant="caption" color="textMuted">
        {isRated && <AppText variant="captionStrong">{formatRating(shop.ratingAvg)} </AppText>}
        {isRated ? `(${formatCount(shop.ratingCount)})` : t('common.shop.unrated')}
        {distanceMeters !== null && ` · ${formatDistance(distanceMeters)}`}
      </AppText>
    </Row>
  );
}

function ShopStatus({ shop }: { shop: ShopSummary }): ReactNode {
  const { t } = useTranslation();
  if (shop.isPending) return <Tag tone="accent" icon={Hourglass} label={t('common.shop.pending')} />;
  return <OpenStatusText hours={shop.hours} />;
}

function ShopPrice({ priceCents }: { priceCents: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  if (priceCents !== null) return <AppText variant="figure">{formatPrice(priceCents)}</AppText>;

  return (
    <AppText variant="figure" color="textMuted" aria-label={t('common.shop.noPrice')}>
      –
    </AppText>
  );
}

const styles = StyleSheet.create({
  ratingLine: { alignSelf: 'stretch' },
  priceColumn: { maxWidth: '45%' },
});
