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
  const { t } = useTranslation();
  const { formatCount, formatDistance, formatPrice, formatRating } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const isRated = shop.ratingCount > 0;

  return (
    <Row gap="md">
      <Thumbnail category={getArtworkCategory(shop.id)} photoId={shop.coverPhotoId} size={isNarrow ? 48 : 68} />
      <Column isFlexible align="flex-start">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {shop.name}
        </AppText>
        <Row gap="xs" style={styles.ratingLine}>
          {isRated && <Icon icon={Star} size={14} color="accent" isFilled />}
          <AppText variant="caption" color="textMuted">
            {isRated && <AppText variant="captionStrong">{formatRating(shop.ratingAvg)} </AppText>}
            {isRated ? `(${formatCount(shop.ratingCount)})` : t('common.shop.unrated')}
            {distanceMeters !== null && ` · ${formatDistance(distanceMeters)}`}
          </AppText>
        </Row>
        {shop.isPending ? (
          <Tag tone="accent" icon={Hourglass} label={t('common.shop.pending')} />
        ) : (
          <OpenStatusText hours={shop.hours} />
        )}
      </Column>
      <Column gap="xs" align="flex-end" style={styles.priceColumn}>
        {shop.priceCents === null ? (
          <AppText variant="figure" color="textMuted" aria-label={t('common.shop.noPrice')}>
            –
          </AppText>
        ) : (
          <AppText variant="figure">{formatPrice(shop.priceCents)}</AppText>
        )}
        {priceTag ?? (shop.isPriceVerified && <VerifiedTag />)}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ratingLine: { alignSelf: 'stretch' },
  priceColumn: { maxWidth: '45%' },
});
