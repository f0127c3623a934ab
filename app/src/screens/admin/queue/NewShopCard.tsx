import { isPossibleDuplicate, selectShopFacts, type ShopSubmission } from '@drehpunkt/domain';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNearbyShops } from '../../../api/nearbyShops';
import { useShop } from '../../../api/shops';
import { CorrectionText } from '../../../components/contributions/CorrectionText';
import { Banner } from '../../../components/display/Banner';
import { InsetPanel } from '../../../components/layout/InsetPanel';
import { InlineQueryStates } from '../../../components/states/InlineQueryStates';
import { useFormatters } from '../../../i18n/formatters';
import { NEARBY_RADIUS_METERS, PositionMap } from './PositionMap';
import { QueueCard, type QueueCardProps } from './QueueCard';

export function NewShopCard(props: QueueCardProps<ShopSubmission>): ReactNode {
  const { t } = useTranslation();
  const shopQuery = useShop(props.item.shopId);

  return (
    <QueueCard {...props} media={<PositionMap position={props.item} />}>
      <DuplicateHint submission={props.item} />
      <InlineQueryStates query={shopQuery}>
        {({ shop, hours }) => (
          <InsetPanel label={t('admin.queue.proposed')}>
            <CorrectionText correction={{ kind: 'hours', intervals: hours.intervals }} />
            <CorrectionText correction={{ kind: 'facts', facts: selectShopFacts(shop) }} />
          </InsetPanel>
        )}
      </InlineQueryStates>
    </QueueCard>
  );
}

function DuplicateHint({ submission }: { submission: ShopSubmission }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const query = useNearbyShops(submission, NEARBY_RADIUS_METERS);
  const duplicate = query.data?.find((nearbyShop) => isPossibleDuplicate(submission, nearbyShop));

  return (
    <InlineQueryStates query={query}>
      {() =>
        duplicate ? (
          <Banner
            tone="accent"
            icon={TriangleAlert}
            title={t('admin.queue.duplicateTitle')}
            message={t('admin.queue.duplicateMessage', {
              name: duplicate.shop.name,
              distance: formatDistance(duplicate.distanceMeters),
            })}
          />
        ) : (
          <Banner tone="success" icon={Check} message={t('admin.queue.noDuplicate')} />
        )
      }
    </InlineQueryStates>
  );
}
