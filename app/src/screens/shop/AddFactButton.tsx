import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { TextButton } from '../../components/controls/TextButton';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';
import { useStackNavigation } from '../../routes';
import type { ShopDetail } from './useShopDetail';

/** The owner edits a fact directly where the dashboard has a form for it; everyone else proposes a correction. */
const FORMS_BY_FACT = {
  hours: { reason: 'hours', ownerRoute: 'OwnerHours' },
  address: { reason: 'address', ownerRoute: null },
  amenities: { reason: 'facts', ownerRoute: 'OwnerFacts' },
  meats: { reason: 'facts', ownerRoute: 'OwnerFacts' },
  sauces: { reason: 'facts', ownerRoute: 'OwnerFacts' },
} as const;

interface AddFactButtonProps {
  detail: ShopDetail;
  fact: keyof typeof FORMS_BY_FACT;
  isIconOnly?: boolean;
}

export function AddFactButton({ detail, fact, isIconOnly }: AddFactButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openIssueReport = useOpenIssueReport();
  if (detail.status !== 'active') return null;

  function openForm(): void {
    const { reason, ownerRoute } = FORMS_BY_FACT[fact];
    const shopId = detail.summary.id;
    if (detail.isOwner && ownerRoute) navigation.navigate(ownerRoute, { shopId });
    else openIssueReport({ kind: 'shop', shopId }, reason);
  }

  const action = { label: t(`shop.add.${fact}`), onPress: openForm };
  return isIconOnly ? <IconButton {...action} icon={Plus} color="accentText" /> : <TextButton {...action} />;
}
