import { computeDistanceMeters, type SearchResult, type SearchResultKind } from '@drehpunkt/domain';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Mailbox from 'lucide-react-native/icons/mailbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserPosition } from '../../catalog/locationStore';
import { getArtworkCategory } from '../../components/artwork/artworkCategory';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { AppText } from '../../components/display/AppText';
import { ListRow } from '../../components/layout/ListRow';
import { useFormatters } from '../../i18n/formatters';

/** A shop has its artwork instead. */
const KIND_ICONS: Partial<Record<SearchResultKind, LucideIcon>> = {
  town: Building,
  district: MapPin,
  postcode: Mailbox,
  street: Signpost,
};

function formatSubtitle(t: TFunction, { kind, address, location }: SearchResult): string {
  switch (kind) {
    case 'town':
      return t(`common.states.${location.state}`);
    case 'district':
    case 'postcode':
      return `${t(`search.kinds.${kind}`)} · ${location.city}`;
    case 'street':
      return address ? `${location.city} · ${address}` : location.city;
    case 'shop':
      return address ? `${address}, ${location.city}` : location.city;
  }
}

interface SearchResultRowProps {
  result: SearchResult;
  onSelect: (result: SearchResult) => void;
}

export function SearchResultRow({ result, onSelect }: SearchResultRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const userPosition = useUserPosition();

  const distance = userPosition && (
    <AppText variant="caption" color="textMuted">
      {formatDistance(computeDistanceMeters(userPosition, result.location))}
    </AppText>
  );
  return (
    <ListRow
      title={result.name}
      subtitle={formatSubtitle(t, result)}
      icon={KIND_ICONS[result.kind]}
      tone="neutral"
      leading={result.kind === 'shop' && <Thumbnail category={getArtworkCategory(result.id)} size={40} />}
      trailing={distance}
      onPress={() => onSelect(result)}
    />
  );
}
