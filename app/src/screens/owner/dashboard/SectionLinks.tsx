import Clock from 'lucide-react-native/icons/clock';
import Euro from 'lucide-react-native/icons/euro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useStackNavigation } from '../../../routes';
import { useSectionSummaries } from './useSectionSummaries';

const SECTIONS = [
  { name: 'menu', icon: Euro, route: 'OwnerMenu' },
  { name: 'hours', icon: Clock, route: 'OwnerHours' },
  { name: 'offers', icon: TagIcon, route: 'OwnerOffers' },
  { name: 'news', icon: Megaphone, route: 'OwnerNews' },
  { name: 'reviews', icon: MessageSquare, route: 'OwnerReviews' },
  { name: 'facts', icon: ListChecks, route: 'OwnerFacts' },
] as const;

export function SectionLinks({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const summaries = useSectionSummaries(shopId);

  return (
    <ListCard>
      {SECTIONS.map(({ name, icon, route }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`owner.${name}.title`)}
          subtitle={summaries[name]}
          onPress={() => navigation.navigate(route, { shopId })}
        />
      ))}
    </ListCard>
  );
}
