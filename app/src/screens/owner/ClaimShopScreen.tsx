import type { Claim, Shop } from '@drehpunkt/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshOwnedShop, useOwnShopClaims } from '../../api/owner';
import { useShop } from '../../api/shops';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { GuestScreen } from '../../components/states/GuestScreen';
import { PendingScreen } from '../../components/states/PendingScreen';
import type { StackScreenProps } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { ClaimForm } from './claim/ClaimForm';
import { ClaimStatus, type ClaimStatusName } from './claim/ClaimStatus';

export function ClaimShopScreen({ route }: StackScreenProps<'ClaimShop'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const header = <StackHeader title={t('shop.actions.claim')} dismissal="close" />;
  if (user) return <UserClaim shopId={route.params.shopId} userId={user.id} header={header} />;

  return <GuestScreen feature="owner" header={header} />;
}

/** Returns `null` if the user can claim the shop. An approved claim proves nothing, since ownership can be revoked. */
function getClaimStatus(shop: Shop, userId: string, latestClaim?: Claim): ClaimStatusName | null {
  if (shop.ownerId === userId) return 'approved';
  if (latestClaim?.status === 'pending') return 'pending';
  return shop.ownerId === null ? null : 'alreadyClaimed';
}

function UserClaim({ shopId, userId, header }: { shopId: string; userId: string; header: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  const shopQuery = useShop(shopId);
  const claimsQuery = useOwnShopClaims(shopId, userId);
  const latestClaim = claimsQuery.data?.[0];

  // The shop is not live, so a copy from before the approval arrived lacks its new owner.
  const approvalReceivedAtMs = latestClaim?.status === 'approved' ? claimsQuery.dataUpdatedAt : 0;
  const isShopOutdated = shopQuery.dataUpdatedAt < approvalReceivedAtMs;
  useEffect(() => {
    if (isShopOutdated) void refreshOwnedShop(queryClient, shopId, userId);
  }, [isShopOutdated, queryClient, shopId, userId]);

  if (!shopQuery.data || !claimsQuery.data || isShopOutdated) {
    return <PendingScreen header={header} queries={[shopQuery, claimsQuery]} />;
  }

  const { shop } = shopQuery.data;
  const status = getClaimStatus(shop, userId, latestClaim);
  if (!status) return <ClaimForm shop={shop} previousClaim={latestClaim} header={header} />;

  return (
    <Screen header={header}>
      <ClaimStatus shop={shop} status={status} />
    </Screen>
  );
}
