import type { Shop } from '@drehpunkt/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { getArtworkCategory } from '../artwork/artworkCategory';
import { Thumbnail } from '../artwork/Thumbnail';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

interface ShopHeadingProps {
  shop: Shop;
  /** Follows the name. */
  icon?: LucideIcon;
  /** The line below the name. */
  children: ReactNode;
}

export function ShopHeading({ shop, icon, children }: ShopHeadingProps): ReactNode {
  return (
    <Row gap="md">
      <Thumbnail category={getArtworkCategory(shop.id)} photoId={shop.coverPhotoId} size={56} />
      <Column isFlexible>
        <Row gap="xs">
          <AppText variant="heading">{shop.name}</AppText>
          {icon && <Icon icon={icon} />}
        </Row>
        {children}
      </Column>
    </Row>
  );
}
