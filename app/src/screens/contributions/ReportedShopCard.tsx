import type { Shop } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { getArtworkCategory } from '../../components/artwork/artworkCategory';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { joinDetails } from '../../i18n/textFormat';

export function ReportedShopCard({ shop }: { shop: Shop }): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<Thumbnail category={getArtworkCategory(shop.id)} photoId={shop.coverPhotoId} size={48} />}
        title={shop.name}
        subtitle={joinDetails([shop.street, shop.city])}
      />
    </ListCard>
  );
}
