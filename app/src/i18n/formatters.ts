import {
  countDaysBetween,
  getBerlinDate,
  getBerlinTime,
  HOUR_MS,
  isLanguage,
  LOCALES,
  MINUTE_MS,
  TIME_ZONE,
  type Dish,
  type Language,
} from '@drehpunkt/domain';
import { useTranslation } from 'react-i18next';
import { i18n } from './i18n';

/** An instant, epoch milliseconds, `YYYY-MM-DD` or `YYYY-MM`. */
type DateInput = Date | number | string;

const DATE_STYLES = {
  /** Tue 5 Jan */
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 5 Jan 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** 7,50 € */
  formatPrice(priceCents: number): string;
  /** 471 € */
  formatWholePrice(priceCents: number): string;
  /** 7,50 */
  formatAmount(priceCents: number): string;
  formatCount(count: number): string;
  formatRating(rating: number): string;
  formatDistance(distanceMeters: number): string;
  formatDate(date: DateInput, style: DateStyle): string;
  /** `weekday` 0 is Monday. */
  formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday'): string;
  formatTime(date: DateInput): string;
  /** "4 min ago", down to the minute. */
  formatAge(epochMs: number, now: Date): string;
  /** "today", "yesterday", "2 weeks ago". */
  formatDateAge(date: string, now: Date): string;
  formatDish(dish: Dish): string;
}

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const locale = LOCALES[language];
  const price = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  const wholePrice = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const integer = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const oneDecimal = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const twoDecimals = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatDate(date: DateInput, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: TIME_ZONE });
    return dateFormats[style].format(new Date(date));
  }

  function formatDistance(distanceMeters: number): string {
    const roundedMeters = distanceMeters < 100 ? Math.round(distanceMeters) : Math.round(distanceMeters / 10) * 10;
    if (roundedMeters < 1000) return t('common.distance.meters', { value: integer.format(roundedMeters) });
    const kilometerFormat = roundedMeters < 10_000 ? oneDecimal : integer;
    return t('common.distance.kilometers', { value: kilometerFormat.format(roundedMeters / 1000) });
  }

  function formatDateAge(date: string, now: Date): string {
    const dayCount = countDaysBetween(date, getBerlinDate(now));
    if (dayCount < 1) return t('common.age.today');
    if (dayCount === 1) return t('common.age.yesterday');
    if (dayCount < 14) return t('common.age.days', { count: dayCount });
    if (dayCount < 60) return t('common.age.weeks', { count: Math.floor(dayCount / 7) });
    if (dayCount < 365) return t('common.age.months', { count: Math.floor(dayCount / 30) });
    return formatDate(date, 'date');
  }

  function formatAge(epochMs: number, now: Date): string {
    const ageMs = now.getTime() - epochMs;
    if (ageMs < MINUTE_MS) return t('common.age.now');
    if (ageMs < HOUR_MS) return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < 24 * HOUR_MS) return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
    return formatDateAge(getBerlinDate(new Date(epochMs)), now);
  }

  return {
    formatPrice: (priceCents) => price.format(priceCents / 100),
    formatWholePrice: (priceCents) => wholePrice.format(priceCents / 100),
    formatAmount: (priceCents) => twoDecimals.format(priceCents / 100),
    formatCount: (count) => integer.format(count),
    formatRating: (rating) => oneDecimal.format(rating),
    formatDistance,
    formatDate,
    // 2024-01-01 is a Monday.
    formatWeekday: (weekday, style) => formatDate(Date.UTC(2024, 0, 1 + weekday), style),
    formatTime: (date) => getBerlinTime(new Date(date)).time,
    formatAge,
    formatDateAge,
    formatDish: ({ name, category, meat }) =>
      name ?? t('common.dish', { category: t(`common.categories.${category}`), meat: t(`common.dishMeats.${meat}`) }),
  };
}

/** Constructing `Intl` objects is slow on Hermes, so each language has one set. */
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function getFormatters(language: Language): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language));
}

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return getFormatters(isLanguage(language) ? language : 'en');
}
