import { isShopReport, type QueueItem } from '@drehpunkt/domain';
import type { TFunction } from 'i18next';
import { formatLocality, joinDetails } from '../../../i18n/textFormat';

export function describeQueueItem(t: TFunction, item: QueueItem): { title: string; details: string } {
  switch (item.kind) {
    case 'claim':
      return { title: item.shopName, details: joinDetails([item.street, item.city]) };
    case 'shop':
      return { title: item.shopName, details: joinDetails([item.street, formatLocality(item)]) };
    case 'menuItem':
      return { title: item.name, details: joinDetails([item.shopName, item.city]) };
    case 'report':
      return {
        title: t(`contributions.issues.${item.issue}`),
        details: isShopReport(item)
          ? joinDetails([item.shop?.shopName, item.shop?.city])
          : joinDetails([t(`contributions.targets.${item.target.kind}`), item.shop?.shopName]),
      };
  }
}
