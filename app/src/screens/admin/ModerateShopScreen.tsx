import type { Shop } from '@drehpunkt/domain';
import { useQueryClient } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshModeratedData, useModeratedContent } from '../../api/moderation';
import { useShop } from '../../api/shops';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Banner } from '../../components/display/Banner';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { ShopHeading } from '../../components/shops/ShopHeading';
import { InlineQueryStates } from '../../components/states/InlineQueryStates';
import { QueryStates } from '../../components/states/QueryStates';
import { ListCardSkeleton, ShopHeadingSkeleton, Skeleton } from '../../components/states/Skeleton';
import { joinDetails } from '../../i18n/textFormat';
import { useStackNavigation, type StackScreenProps } from '../../routes';
import { AuthorRow } from './AuthorRow';
import { ModeratorGuard } from './ModeratorGuard';
import { PriceReportList } from './PriceReportList';
import { createContentPrompt, type PromptProps } from './prompts';

interface ShopProps extends PromptProps {
  shop: Shop;
}

export function ModerateShopScreen({ route }: StackScreenProps<'ModerateShop'>): ReactNode {
  return <ModeratorGuard>{(props) => <ShopModeration {...props} shopId={route.params.shopId} />}</ModeratorGuard>;
}

function ShopModeration({ shopId, openPrompt }: PromptProps & { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useShop(shopId);

  return (
    <Screen
      header={<StackHeader title={t('shop.actions.moderate')} />}
      onRefresh={() => refreshModeratedData(queryClient)}
    >
      <QueryStates query={query} skeleton={<ModerationSkeleton />} emptyState={null}>
        {({ shop }) => (
          <>
            <ShopHeading shop={shop}>
              <AppText variant="caption" color="textMuted">
                {joinDetails([shop.street, shop.city])}
              </AppText>
            </ShopHeading>
            <VisibilityBanner shop={shop} openPrompt={openPrompt} />
            <Section variant="overline" title={t('admin.shop.ownership')}>
              <Card gap="sm">
                {shop.ownerId ? (
                  <Ownership shop={shop} ownerId={shop.ownerId} openPrompt={openPrompt} />
                ) : (
                  <AppText color="textSecondary">{t('admin.shop.unclaimed')}</AppText>
                )}
              </Card>
            </Section>
            <Section variant="overline" title={t('admin.shop.priceReports')}>
              <PriceReportList shopId={shopId} openPrompt={openPrompt} />
            </Section>
          </>
        )}
      </QueryStates>
    </Screen>
  );
}

function ModerationSkeleton(): ReactNode {
  return (
    <>
      <ShopHeadingSkeleton />
      <Skeleton height={44} radius="field" />
      <Skeleton width="30%" height={12} />
      <ListCardSkeleton rowCount={1} hasIcons />
      <Skeleton width="45%" height={12} />
      <ListCardSkeleton rowCount={4} />
    </>
  );
}

function VisibilityBanner({ shop, openPrompt }: ShopProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  if (shop.status === 'pending') {
    const queueAction = { label: t('admin.log.openQueue'), onPress: () => navigation.popTo('AdminQueue') };
    return <Banner tone="accent" icon={Hourglass} message={t('common.shop.pending')} action={queueAction} />;
  }

  const isHidden = shop.status === 'hidden';
  const prompt = createContentPrompt(isHidden ? 'restore' : 'hide', { kind: 'shop', shopId: shop.id }, shop.name);
  return (
    <Banner
      tone={isHidden ? 'danger' : 'neutral'}
      icon={isHidden ? EyeOff : Eye}
      message={t(isHidden ? 'admin.shop.hidden' : 'admin.shop.public')}
      action={{ label: t(`admin.actions.${prompt.action}`), onPress: () => openPrompt(prompt) }}
    />
  );
}

function Ownership({ shop, ownerId, openPrompt }: ShopProps & { ownerId: string }): ReactNode {
  const { t } = useTranslation();
  const target = { kind: 'user', userId: ownerId } as const;
  const query = useModeratedContent(target);

  function openRevocationPrompt(): void {
    openPrompt({
      action: 'revokeOwnership',
      subject: shop.name,
      message: t('admin.effects.revokeOwnership'),
      sendRequest: (backend, reason) => backend.callFunction('revokeOwnership', { shopId: shop.id, ownerId, reason }),
    });
  }

  return (
    <>
      <InlineQueryStates query={query} skeletonHeight={44}>
        {(content) => content && <AuthorRow target={target} author={content.author} openPrompt={openPrompt} />}
      </InlineQueryStates>
      <Button variant="secondary" isCompact label={t('admin.actions.revokeOwnership')} onPress={openRevocationPrompt} />
    </>
  );
}
