import type { Profile } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/formatters';
import { StatsCard } from '../display/StatsCard';

export function ProfileTotals({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatPrice, formatWholePrice } = useFormatters();
  const { visitCount, spendCents, averagePriceCents } = profile;
  // From 100 €, the cents no longer fit a third of a 320 pt screen.
  const formatSpend = spendCents < 10_000 ? formatPrice : formatWholePrice;

  return (
    <StatsCard
      stats={[
        { label: t('profile.stats.visits'), value: formatCount(visitCount) },
        { label: t('profile.stats.spend'), value: formatSpend(spendCents) },
        {
          label: t('profile.stats.averagePrice'),
          value: averagePriceCents === null ? '–' : formatPrice(averagePriceCents),
        },
      ]}
    />
  );
}
