import type { OwnerReview } from '@drehpunkt/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Banner } from '../../components/display/Banner';
import { ReviewCard } from '../../components/shops/ReviewCard';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';

interface OwnerReviewCardProps {
  review: OwnerReview;
  onReply: () => void;
}

export function OwnerReviewCard({ review, onReply }: OwnerReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const openIssueReport = useOpenIssueReport();

  const reportButton = (
    <IconButton
      icon={Flag}
      variant="plain"
      color="textMuted"
      label={t('shop.report.review')}
      onPress={() => openIssueReport({ kind: 'review', visitId: review.id })}
    />
  );
  return (
    <ReviewCard review={review} actions={reportButton} footer={<ReplyAction review={review} onReply={onReply} />} />
  );
}

function ReplyAction({ review, onReply }: OwnerReviewCardProps): ReactNode {
  const { t } = useTranslation();

  if (review.replyHiddenReason !== null) {
    return <Banner tone="danger" icon={EyeOff} title={t('owner.reviews.hidden')} message={review.replyHiddenReason} />;
  }
  if (review.replyText !== null) {
    return <Button label={t('owner.reviews.edit')} icon={Pencil} variant="plain" isCompact onPress={onReply} />;
  }
  return <Button label={t('owner.reviews.reply')} icon={Reply} variant="secondary" isCompact onPress={onReply} />;
}
