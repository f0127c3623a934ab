import type { Visit } from '@drehpunkt/domain';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFriendIdentity } from '../../api/friends';
import { useNow } from '../../catalog/useNow';
import { Avatar } from '../../components/artwork/Avatar';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Stars } from '../../components/display/Stars';
import { Tag } from '../../components/display/Tag';
import { UserText } from '../../components/display/UserText';
import { useBlockAction } from '../../components/friends/useBlockAction';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { OverflowMenu } from '../../components/overlays/OverflowMenu';
import { PhotoCollage } from '../../components/photos/PhotoCollage';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';
import { useFormatters } from '../../i18n/formatters';
import { useStackNavigation } from '../../routes';
import { SPACING } from '../../theme';

/** The list reuses a card for other visits, so the parts that hold state have the visit's id as their key. */
export function FeedCard({ visit }: { visit: Visit }): ReactNode {
  const { formatDish, formatPrice } = useFormatters();
  const openIssueReport = useOpenIssueReport();
  const dish = formatDish(visit.dish);

  return (
    <Card gap="md">
      <FeedCardHeader visit={visit} />
      <PhotoCollage
        key={visit.id}
        photoIds={visit.photos.map((photo) => photo.id)}
        onReport={(photoId) => openIssueReport({ kind: 'photo', photoId })}
      />
      <Row gap="sm" justify="space-between" isWrapping>
        <Stars stars={visit.stars} size={18} />
        <Tag label={visit.priceCents === null ? dish : `${dish} · ${formatPrice(visit.priceCents)}`} />
      </Row>
      {visit.comment ? <UserText color="textSecondary">{visit.comment}</UserText> : null}
    </Card>
  );
}

function FeedCardHeader({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const navigation = useStackNavigation();
  const now = useNow();
  const openIssueReport = useOpenIssueReport();
  const { id: visitId, userId, shopId } = visit;
  const { displayName: name, avatarPhotoId } = useFriendIdentity(userId);

  const blockAction = useBlockAction('blockUser', { userId }, name);
  const reportAction = {
    icon: Flag,
    label: t('shop.report.review'),
    onPress: () => openIssueReport({ kind: 'review', visitId }),
  };

  return (
    <Row style={styles.header}>
      <Touchable
        aria-label={t('feed.openProfile', { name })}
        onPress={() => navigation.navigate('FriendProfile', { userId })}
      >
        <Avatar name={name} photoId={avatarPhotoId} size={44} />
      </Touchable>
      <Touchable onPress={() => navigation.navigate('ShopDetail', { shopId })} style={styles.headline}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {name} <AppText color="textSecondary">{t('feed.authorShopSeparator')}</AppText> {visit.shopName}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatAge(visit.visitedAtMs, now)} · {visit.city}
        </AppText>
      </Touchable>
      <OverflowMenu key={visitId} title={t('shop.reviews.menuTitle', { name })} actions={[reportAction, blockAction]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginEnd: -SPACING.sm },
  headline: { flex: 1, marginStart: SPACING.md },
});
