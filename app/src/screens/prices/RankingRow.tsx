import { parseAreaId, type AreaRankingEntry } from '@drehpunkt/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Tag } from '../../components/display/Tag';
import { ListRow } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Row';
import { useFormatters } from '../../i18n/formatters';
import { useStackNavigation } from '../../routes';
import { formatAreaName } from './areaPath';

interface RankingRowProps {
  entry: AreaRankingEntry;
  onOpenArea: (areaId: string) => void;
}

/** Opens the next level, or for a shop without a price its detail screen, where the price can be added. */
export function RankingRow({ entry, onOpenArea }: RankingRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useStackNavigation();
  const reference = parseAreaId(entry.id);
  const isShop = reference.level === 'shop';

  function formatSubtitle(): string {
    if (entry.pricedShopCount === 0) return isShop ? t('common.shop.noPrice') : t('prices.noPrices');
    if (entry.isVerified) return t('common.shop.verified');
    const reports = t('prices.reportCount', { count: entry.reportCount });
    return isShop ? reports : `${t('prices.shopCount', { count: entry.pricedShopCount })} · ${reports}`;
  }

  function renderPrice(): ReactNode {
    if (entry.priceCents !== null) return <AppText variant="figure">{formatPrice(entry.priceCents)}</AppText>;
    return isShop ? (
      <Tag tone="accent" icon={Plus} label={t('prices.addPrice')} />
    ) : (
      <Tag label={t('prices.sparse.title')} />
    );
  }

  function openEntry(): void {
    if (isShop && entry.priceCents === null) navigation.navigate('ShopDetail', { shopId: reference.shopId });
    else onOpenArea(entry.id);
  }

  return (
    <ListRow
      title={formatAreaName(t, entry)}
      subtitle={formatSubtitle()}
      onPress={openEntry}
      leading={
        <AppText variant="figureSmall" color="textMuted" style={styles.rank}>
          {entry.rank}
        </AppText>
      }
      trailing={
        <Row gap="xs" style={styles.price}>
          {renderPrice()}
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 16, flexShrink: 0 },
  price: { maxWidth: '45%' },
});
