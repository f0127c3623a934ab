import type { QueueItem, QueueKind } from '@drehpunkt/domain';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../catalog/useNow';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../i18n/formatters';
import type { PromptProps } from '../prompts';
import { ClaimCard } from './ClaimCard';
import { describeQueueItem } from './describeQueueItem';
import { MenuItemCard } from './MenuItemCard';
import { NewShopCard } from './NewShopCard';
import type { QueueCardProps } from './QueueCard';
import { ReportCard } from './ReportCard';

const KIND_ICONS: Record<QueueKind, LucideIcon> = { claim: BadgeCheck, shop: Store, menuItem: Utensils, report: Flag };

interface QueueItemsProps extends PromptProps {
  items: QueueItem[];
  /** The oldest item is expanded if no item has this id. */
  selectedId: string | null;
  onSelect: (id: string) => void;
}

/** One expanded item, and a row for each of the others. */
export function QueueItems({ items, selectedId, onSelect, openPrompt }: QueueItemsProps): ReactNode {
  const selectedItem = items.find(({ id }) => id === selectedId) ?? items[0];
  const otherItems = items.filter((item) => item !== selectedItem);

  return (
    <>
      {selectedItem && <ExpandedItem key={selectedItem.id} item={selectedItem} openPrompt={openPrompt} />}
      {otherItems.length > 0 && (
        <ListCard>
          {otherItems.map((item) => (
            <ItemRow key={item.id} item={item} onPress={() => onSelect(item.id)} />
          ))}
        </ListCard>
      )}
    </>
  );
}

function ExpandedItem({ item, openPrompt }: QueueCardProps): ReactNode {
  switch (item.kind) {
    case 'claim':
      return <ClaimCard item={item} openPrompt={openPrompt} />;
    case 'shop':
      return <NewShopCard item={item} openPrompt={openPrompt} />;
    case 'menuItem':
      return <MenuItemCard item={item} openPrompt={openPrompt} />;
    case 'report':
      return <ReportCard item={item} openPrompt={openPrompt} />;
  }
}

function ItemRow({ item, onPress }: { item: QueueItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { title, details } = describeQueueItem(t, item);
  const age = useFormatters().formatAge(item.createdAtMs, useNow());
  return <ListRow icon={KIND_ICONS[item.kind]} title={title} subtitle={`${details} · ${age}`} onPress={onPress} />;
}
