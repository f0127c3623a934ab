import type { Shop } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { getArtworkCategory } from '../../components/artwork/artworkCategory';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';

export function ReportedShopCard({ shop }: { shop: Shop }): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<Thumbnail category={getArtworkCategory(shop.id)} photoId={shop.coverPhotoId} size={48} />}
        title={shop.name}
        subtitle={[shop.street, shop.city].filter(Boolean).join(' · ')}
      />
    </ListCard>
  );
}
