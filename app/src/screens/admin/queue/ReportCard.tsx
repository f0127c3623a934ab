import {
  computeDistanceMeters,
  findCurrentValues,
  isShopReport,
  type Correction,
  type IssueReport,
} from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenuItems, useShop } from '../../../api/shops';
import { CorrectionText } from '../../../components/contributions/CorrectionText';
import { TextButton } from '../../../components/controls/TextButton';
import { AppText } from '../../../components/display/AppText';
import { UserText } from '../../../components/display/UserText';
import { Column } from '../../../components/layout/Column';
import { InsetPanel } from '../../../components/layout/InsetPanel';
import { ErrorBanner } from '../../../components/states/ErrorBanner';
import { InlineQueryStates } from '../../../components/states/InlineQueryStates';
import { useFormatters } from '../../../i18n/formatters';
import { useStackNavigation } from '../../../routes';
import { PositionMap } from './PositionMap';
import { QueueCard, type QueueCardProps } from './QueueCard';
import { ReportedContent } from './ReportedContent';

export function ReportCard(props: QueueCardProps<IssueReport & { kind: 'report' }>): ReactNode {
  const { t } = useTranslation();
  const { target, correction, shop, text } = props.item;

  return (
    <QueueCard {...props} media={correction?.kind === 'position' && <PositionMap position={correction} />}>
      {text !== '' && (
        <Column>
          <AppText variant="captionStrong">{t('contributions.report.note')}</AppText>
          <UserText color="textSecondary">{text}</UserText>
        </Column>
      )}
      {!isShopReport(props.item) && <ReportedContent target={target} openPrompt={props.openPrompt} />}
      {correction && shop && <CorrectionComparison shopId={shop.shopId} correction={correction} />}
    </QueueCard>
  );
}

function CorrectionComparison({ shopId, correction }: { shopId: string; correction: Correction }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const navigation = useStackNavigation();
  const shopQuery = useShop(shopId);
  const menuQuery = useMenuItems(shopId);
  const menuItems = menuQuery.data ?? [];
  const currentValues = shopQuery.data && findCurrentValues(correction, { ...shopQuery.data, menuItems });

  return (
    <InlineQueryStates query={shopQuery} skeletonHeight={140}>
      {({ shop }) => (
        <Column gap="sm">
          {correction.kind === 'price' && <ErrorBanner error={menuQuery.error} onRetry={menuQuery.refetch} />}
          {currentValues && (
            <InsetPanel label={t('admin.queue.current')}>
              <CorrectionText correction={currentValues} color="textSecondary" />
            </InsetPanel>
          )}
          <InsetPanel tone="accent" label={t('admin.queue.proposed')}>
            <CorrectionText correction={correction} />
            {correction.kind === 'position' && (
              <AppText variant="caption">
                {t('admin.queue.moved', { distance: formatDistance(computeDistanceMeters(shop, correction)) })}
              </AppText>
            )}
            {correction.kind === 'duplicate' && (
              <TextButton
                label={t('admin.queue.viewOriginal')}
                onPress={() => navigation.navigate('ShopDetail', { shopId: correction.originalShopId })}
              />
            )}
          </InsetPanel>
        </Column>
      )}
    </InlineQueryStates>
  );
}
