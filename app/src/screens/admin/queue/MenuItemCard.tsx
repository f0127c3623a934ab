import type { MenuItemSubmission } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenuItems } from '../../../api/shops';
import { Thumbnail } from '../../../components/artwork/Thumbnail';
import { AppText } from '../../../components/display/AppText';
import { Column } from '../../../components/layout/Column';
import { InsetPanel } from '../../../components/layout/InsetPanel';
import { Row } from '../../../components/layout/Row';
import { InlineQueryStates } from '../../../components/states/InlineQueryStates';
import { useFormatters } from '../../../i18n/formatters';
import { QueueCard, type QueueCardProps } from './QueueCard';

export function MenuItemCard(props: QueueCardProps<MenuItemSubmission>): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { shopId, category, meat, priceCents } = props.item;

  return (
    <QueueCard {...props}>
      <Row gap="md">
        <Thumbnail category={category} size={56} />
        <Column isFlexible>
          <AppText variant="figureLarge">{formatPrice(priceCents)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`common.categories.${category}`)} · {t(`common.meats.${meat}`)}
          </AppText>
        </Column>
      </Row>
      <CurrentMenu shopId={shopId} />
    </QueueCard>
  );
}

function CurrentMenu({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDish, formatPrice } = useFormatters();
  const query = useMenuItems(shopId);

  return (
    <InlineQueryStates query={query}>
      {(menuItems) => (
        <InsetPanel label={t(menuItems.length > 0 ? 'contributions.menuItem.listed' : 'admin.queue.emptyMenu')}>
          {menuItems.map((menuItem) => (
            <Row key={menuItem.id} gap="md" justify="space-between">
              <AppText variant="caption">{formatDish(menuItem)}</AppText>
              {menuItem.price && <AppText variant="figureSmall">{formatPrice(menuItem.price.priceCents)}</AppText>}
            </Row>
          ))}
        </InsetPanel>
      )}
    </InlineQueryStates>
  );
}
