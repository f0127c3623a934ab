import Check from 'lucide-react-native/icons/check';
import Euro from 'lucide-react-native/icons/euro';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AchievementCelebration } from '../../components/achievements/AchievementCelebration';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/display/Banner';
import { FactQuestions } from '../../components/facts/FactQuestions';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useStackNavigation } from '../../routes';
import type { VisitResult } from '../../sync/visitQueueStore';
import { VisitSummaryCard } from './VisitSummaryCard';

/** Shows the earned achievements one after another. The last page, or the only one, has the follow-up offers. */
export function SyncedVisitResult({ result }: { result: VisitResult }): ReactNode {
  const { t } = useTranslation();
  const { visit, earnedAchievementCodes } = result;
  const [pageIndex, setPageIndex] = useState(0);
  const code = earnedAchievementCodes[pageIndex];
  const isLastPage = pageIndex >= earnedAchievementCodes.length - 1;

  const footer = <ResultFooter onNext={isLastPage ? null : () => setPageIndex(pageIndex + 1)} />;
  const priceBanner = result.isPriceRefused && (
    <Banner
      tone="accent"
      icon={Euro}
      title={t('visit.saved.priceRefusedTitle')}
      message={t('visit.saved.priceRefusedMessage', { shop: visit.shopName })}
    />
  );
  const followUpOffers = isLastPage && <FollowUpOffers shopId={visit.shopId} />;

  if (code) {
    return (
      <AchievementCelebration key={code} code={code} footer={footer}>
        {priceBanner}
        {followUpOffers}
      </AchievementCelebration>
    );
  }
  return (
    <Screen footer={footer}>
      <EmptyState
        artwork={visit.dish.category}
        icon={Check}
        title={t('visit.saved.synced.title')}
        message={t('visit.saved.synced.message')}
        isCompact={result.isPriceRefused}
      >
        {priceBanner}
        <VisitSummaryCard visit={result.isPriceRefused ? { ...visit, priceCents: null } : visit} />
      </EmptyState>
      {followUpOffers}
    </Screen>
  );
}

function FollowUpOffers({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <>
      <Button
        label={t('visit.saved.reportMenuItems')}
        onPress={() => navigation.navigate('ReportMenuItem', { shopId })}
      />
      <FactQuestions shopId={shopId} />
    </>
  );
}

function ResultFooter({ onNext }: { onNext: (() => void) | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <>
      {onNext && <Button label={t('visit.saved.nextAchievement')} onPress={onNext} />}
      <Button variant="plain" label={t('common.actions.done')} onPress={navigation.goBack} />
    </>
  );
}
