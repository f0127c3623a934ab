import type { Review } from '@drehpunkt/domain';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { Avatar } from '../artwork/Avatar';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Stars } from '../display/Stars';
import { Tag } from '../display/Tag';
import { UserText } from '../display/UserText';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { InsetPanel } from '../layout/InsetPanel';
import { Row } from '../layout/Row';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useOpenIssueReport } from './useOpenIssueReport';

interface ReviewCardProps {
  review: Review;
  /** Shown at the end of the author row. */
  actions: ReactNode;
  footer?: ReactNode;
}

export function ReviewCard({ review, actions, footer }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDish } = useFormatters();
  const openIssueReport = useOpenIssueReport();

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={review.displayName} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{review.displayName}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatDate(review.month, 'month')}
          </AppText>
        </Column>
        {actions}
      </Row>
      <Row gap="sm" isWrapping>
        <Stars stars={review.stars} />
        <Tag label={formatDish(review.dish)} />
        {review.isOwn && <Tag tone="accent" label={t('shop.reviews.own')} />}
      </Row>
      {review.comment ? <UserText>{review.comment}</UserText> : null}
      <PhotoStrip
        photoIds={review.photos.map((photo) => photo.id)}
        onReport={(photoId) => openIssueReport({ kind: 'photo', photoId })}
      />
      {review.replyText !== null && (
        <InsetPanel>
          <Row gap="xs">
            <Icon icon={Reply} size={16} color="textSecondary" />
            <AppText variant="captionStrong">{t('shop.reviews.ownerReply')}</AppText>
          </Row>
          <UserText color="textSecondary">{review.replyText}</UserText>
        </InsetPanel>
      )}
      {footer}
    </Card>
  );
}
