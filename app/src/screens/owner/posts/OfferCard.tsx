import { getBerlinDate, isOfferValid, type Offer } from '@drehpunkt/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../catalog/useNow';
import { Banner } from '../../../components/display/Banner';
import { UserText } from '../../../components/display/UserText';
import { OfferBanner } from '../../../components/shops/OfferBanner';
import { useFormatters } from '../../../i18n/formatters';
import { PostCard } from './PostCard';

export function OfferCard({ post: offer }: { post: Offer }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const validity = t('shop.offer.validity', {
    from: formatDate(offer.validFrom, 'day'),
    to: formatDate(offer.validTo, 'day'),
  });

  return <PostCard kind="offers" post={offer} heading={<OfferHeading offer={offer} />} caption={validity} />;
}

function OfferHeading({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const today = getBerlinDate(useNow());
  if (offer.status === 'hidden') return <UserText variant="bodyStrong">{offer.title}</UserText>;
  if (isOfferValid(offer, today)) return <OfferBanner offer={offer} />;

  const message = today < offer.validFrom ? t('owner.offers.scheduled') : t('owner.offers.ended');
  return <Banner icon={CalendarClock} title={offer.title} hasUserTitle message={message} />;
}
