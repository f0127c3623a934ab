import { AMENITIES, WEEKDAYS, type Correction, type OpeningInterval, type ShopFacts } from '@drehpunkt/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, type Formatters } from '../../i18n/formatters';
import { isolateLeftToRight } from '../../i18n/textFormat';
import type { ColorName } from '../../theme';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Column';
import { formatDayHours } from '../shops/formatDayHours';

/** About 1 m. */
const COORDINATE_DECIMALS = 5;

interface CorrectionTextProps {
  correction: Correction;
  color?: ColorName;
}

/** The values of a correction, one a line. The caller supplies the surface. */
export function CorrectionText({ correction, color = 'textPrimary' }: CorrectionTextProps): ReactNode {
  const { t } = useTranslation();
  const lines = formatCorrection(t, useFormatters(), correction);

  return (
    <Column>
      {lines.map((line, index) => (
        <AppText key={index} variant="caption" color={color}>
          {line}
        </AppText>
      ))}
    </Column>
  );
}

function formatCorrection(t: TFunction, formatters: Formatters, correction: Correction): string[] {
  switch (correction.kind) {
    case 'closed':
      return [t('contributions.issues.closed')];
    case 'duplicate':
      return [t('contributions.duplicateOf', { name: correction.originalShopName })];
    case 'position': {
      const coordinates = [correction.lat, correction.lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS));
      return [isolateLeftToRight(coordinates.join(', '))];
    }
    case 'address':
      return [correction.name, correction.street, correction.postcode].filter(Boolean);
    case 'hours':
      return formatWeek(t, formatters, correction.intervals);
    case 'facts':
      return formatFacts(t, correction.facts);
    case 'price':
      return [formatters.formatDish(correction.dish), formatters.formatPrice(correction.priceCents)];
  }
}

/** Consecutive days with equal hours share a line. */
function formatWeek(t: TFunction, { formatWeekday }: Formatters, intervals: OpeningInterval[]): string[] {
  if (intervals.length === 0) return [t('common.hours.unknown')];

  const dayTexts = WEEKDAYS.map((weekday) => {
    const ranges = formatDayHours({ intervals, closureDays: [] }, weekday);
    return ranges.join(', ') || t('common.hours.closed');
  });
  const firstWeekdays = WEEKDAYS.filter((weekday) => dayTexts[weekday] !== dayTexts[weekday - 1]);
  return firstWeekdays.map((firstWeekday, index) => {
    const lastWeekday = (firstWeekdays[index + 1] ?? WEEKDAYS.length) - 1;
    const weekdays = lastWeekday === firstWeekday ? [firstWeekday] : [firstWeekday, lastWeekday];
    return `${weekdays.map((weekday) => formatWeekday(weekday, 'shortWeekday')).join('–')}: ${dayTexts[firstWeekday]}`;
  });
}

/** Omits unknown facts. */
function formatFacts(t: TFunction, facts: ShopFacts): string[] {
  const amenityLines = AMENITIES.filter((amenity) => facts[amenity] !== null).map(
    (amenity) => `${t(`common.amenities.${amenity}`)}: ${t(facts[amenity] ? 'owner.facts.yes' : 'owner.facts.no')}`,
  );
  const lines = [
    facts.meats.map((meat) => t(`common.meats.${meat}`)).join(' · '),
    facts.sauces.map((sauce) => t(`common.sauces.${sauce}`)).join(' · '),
    ...amenityLines,
  ].filter(Boolean);
  return lines.length > 0 ? lines : [`${t('contributions.issues.facts')}: ${t('shop.info.unknown')}`];
}
