import type { Review } from '@drehpunkt/domain';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockAction } from '../../components/friends/useBlockAction';
import type { SheetAction } from '../../components/overlays/ActionSheet';
import { OverflowMenu } from '../../components/overlays/OverflowMenu';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';
import { useStackNavigation } from '../../routes';

export function ReviewMenu({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openIssueReport = useOpenIssueReport();
  const blockAction = useBlockAction('blockReviewAuthor', { reviewId: review.id }, review.displayName);
  const visitId = review.id;

  function createReportAction(kind: 'review' | 'reply'): SheetAction {
    return { icon: Flag, label: t(`shop.report.${kind}`), onPress: () => openIssueReport({ kind, visitId }) };
  }

  const editAction = {
    icon: Pencil,
    label: t('common.actions.edit'),
    onPress: () => navigation.navigate('EditVisit', { visitId }),
  };
  const actions = [review.isOwn ? editAction : createReportAction('review')];
  if (review.replyText !== null) actions.push(createReportAction('reply'));
  if (!review.isOwn) actions.push(blockAction);

  return <OverflowMenu title={t('shop.reviews.menuTitle', { name: review.displayName })} actions={actions} />;
}
