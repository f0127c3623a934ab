import { countDaysBetween, getBerlinDate, type Offer } from '@drehpunkt/domain';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../catalog/useNow';
import type { Action } from '../controls/TextButton';
import { Banner } from '../display/Banner';

/** `offer` must be valid today. */
export function OfferBanner({ offer, action }: { offer: Offer; action?: Action }): ReactNode {
  const { t } = useTranslation();
  const remainingDayCount = countDaysBetween(getBerlinDate(useNow()), offer.validTo) + 1;
  const message =
    remainingDayCount > 1 ? t('shop.offer.remainingDays', { count: remainingDayCount }) : t('shop.offer.lastDay');

  return <Banner tone="accent" icon={TagIcon} title={offer.title} hasUserTitle message={message} action={action} />;
}
