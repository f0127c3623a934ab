import { isUnusualFirstPrice } from '@drehpunkt/domain';
import { getFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { useSettingsStore } from '../../session/settingsStore';
import { requestConfirmation } from '../overlays/confirmationStore';

/** Asks the user to confirm an unusual first price of a shop. Any other price resolves with `true` at once. */
export async function confirmUnusualPrice(priceCents: number, referenceCents: number | null): Promise<boolean> {
  if (!isUnusualFirstPrice(priceCents, referenceCents)) return true;

  const price = getFormatters(useSettingsStore.getState().language).formatPrice(priceCents);
  return requestConfirmation({
    title: i18n.t('visit.price.unusualTitle', { price }),
    message: i18n.t('visit.price.unusualMessage'),
    confirmLabel: i18n.t('visit.price.unusualConfirm'),
  });
}
