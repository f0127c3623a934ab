import type { Offer } from '@drehpunkt/domain';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffers } from '../../api/shopPosts';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { UserText } from '../../components/display/UserText';
import { Sheet } from '../../components/overlays/Sheet';
import { OfferBanner } from '../../components/shops/OfferBanner';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';
import { useFormatters } from '../../i18n/formatters';

export function ShopOffers({ shopId }: { shopId: string }): ReactNode {
  return useOffers(shopId).data?.map((offer) => <OfferWithDetails key={offer.id} offer={offer} />);
}

function OfferWithDetails({ offer }: { offer: Offer }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openIssueReport = useOpenIssueReport();
  const [isOpen, setIsOpen] = useState(false);

  function reportOffer(): void {
    setIsOpen(false);
    openIssueReport({ kind: 'offer', shopId: offer.shopId, offerId: offer.id });
  }

  return (
    <>
      <OfferBanner offer={offer} action={{ label: t('shop.offer.details'), onPress: () => setIsOpen(true) }} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={offer.title}
        footer={<Button variant="plain" isCompact icon={Flag} label={t('shop.report.offer')} onPress={reportOffer} />}
      >
        {offer.body ? <UserText>{offer.body}</UserText> : null}
        <AppText variant="caption" color="textMuted">
          {t('shop.offer.validity', {
            from: formatDate(offer.validFrom, 'date'),
            to: formatDate(offer.validTo, 'date'),
          })}
        </AppText>
      </Sheet>
    </>
  );
}
