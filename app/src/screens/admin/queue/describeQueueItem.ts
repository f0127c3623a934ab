import { isShopReport, type QueueItem } from '@drehpunkt/domain';
import type { TFunction } from 'i18next';

function joinParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeQueueItem(t: TFunction, item: QueueItem): { title: string; details: string } {
  switch (item.kind) {
    case 'claim':
      return { title: item.shopName, details: joinParts(item.street, item.city) };
    case 'shop':
      return { title: item.shopName, details: joinParts(item.street, `${item.postcode} ${item.city}`.trim()) };
    case 'menuItem':
      return { title: item.name, details: joinParts(item.shopName, item.city) };
    case 'report':
      return {
        title: t(`contributions.issues.${item.issue}`),
        details: isShopReport(item)
          ? joinParts(item.shop?.shopName, item.shop?.city)
          : joinParts(t(`contributions.targets.${item.target.kind}`), item.shop?.shopName),
      };
  }
}
