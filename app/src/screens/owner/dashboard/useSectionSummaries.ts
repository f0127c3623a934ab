import {
  countVerifiedPrices,
  getBerlinDate,
  type MenuItem,
  type NewsPost,
  type Offer,
  type OpeningHours,
  type OwnerFigures,
} from '@drehpunkt/domain';
import { useTranslation } from 'react-i18next';
import { useOwnerFigures } from '../../../api/owner';
import { useLatestNews, useOffers } from '../../../api/shopPosts';
import { useMenuItems, useShop } from '../../../api/shops';
import { useNow } from '../../../catalog/useNow';
import { useFormatters } from '../../../i18n/formatters';

type SectionName = 'menu' | 'hours' | 'offers' | 'news' | 'reviews' | 'facts';

/** One line on each section's state; `undefined` until its data has loaded. */
export function useSectionSummaries(shopId: string): Record<SectionName, string | undefined> {
  const { t } = useTranslation();
  const { formatDate, formatDateAge } = useFormatters();
  const now = useNow();
  const menuItems = useMenuItems(shopId).data;
  const hours = useShop(shopId).data?.hours;
  const offers = useOffers(shopId).data;
  const news = useLatestNews(shopId).data;
  const figures = useOwnerFigures(shopId).data;

  function summarizeMenu(items: MenuItem[]): string {
    if (items.length === 0) return t('owner.menu.emptyTitle');
    return t('owner.menu.summary', { verified: countVerifiedPrices(items), total: items.length });
  }

  function summarizeHours({ intervals, closureDays }: OpeningHours): string {
    if (intervals.length === 0) return t('common.hours.unknown');
    const [nextDate] = closureDays.filter((date) => date >= getBerlinDate(now)).sort();
    return nextDate ? t('owner.closures.next', { date: formatDate(nextDate, 'day') }) : t('owner.closures.none');
  }

  function summarizeOffers({ length }: Offer[]): string {
    return length > 0 ? t('owner.offers.summary', { count: length }) : t('owner.offers.noneActive');
  }

  function summarizeNews([latestPost]: NewsPost[]): string {
    if (!latestPost) return t('owner.news.emptyTitle');
    return t('owner.news.summary', { age: formatDateAge(getBerlinDate(new Date(latestPost.createdAtMs)), now) });
  }

  function summarizeReviews({ unansweredCount }: OwnerFigures): string {
    return unansweredCount > 0 ? t('owner.reviews.summary', { count: unansweredCount }) : t('owner.reviews.noneOpen');
  }

  return {
    menu: menuItems && summarizeMenu(menuItems),
    hours: hours && summarizeHours(hours),
    offers: offers && summarizeOffers(offers),
    news: news && summarizeNews(news),
    reviews: figures && summarizeReviews(figures),
    facts: t('owner.facts.summary'),
  };
}
