import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/formatters';

/** Returns a text such as "€0.50 below median". */
export function useMedianComparison(differenceCents: number): string {
  const { t } = useTranslation();
  const price = useFormatters().formatPrice(Math.abs(differenceCents));
  if (differenceCents === 0) return t('list.median.equal');
  return differenceCents < 0 ? t('list.median.below', { price }) : t('list.median.above', { price });
}
