import type { SubmitMenuItemRequest } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/layout/StackHeader';
import { GuestScreen } from '../../components/states/GuestScreen';
import type { StackScreenProps } from '../../routes';
import { useServices } from '../../services/appServices';
import { useCurrentUser } from '../../session/sessionStore';
import { MenuItemForm } from './MenuItemForm';
import { MenuItemResult } from './MenuItemResult';
import { ShopFormStates } from './ShopFormStates';

export function ReportMenuItemScreen({ route }: StackScreenProps<'ReportMenuItem'>): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const user = useCurrentUser();
  const [submittedItem, setSubmittedItem] = useState<SubmitMenuItemRequest | null>(null);

  function showResult(item: SubmitMenuItemRequest): void {
    system.triggerHaptic('success');
    setSubmittedItem(item);
  }

  const header = <StackHeader dismissal="close" title={t('shop.menu.reportItem')} />;
  if (!user) return <GuestScreen feature="contributions" header={header} />;
  if (submittedItem) return <MenuItemResult item={submittedItem} onReportAnother={() => setSubmittedItem(null)} />;
  return (
    <ShopFormStates header={header} shopId={route.params.shopId}>
      {(listing) => <MenuItemForm header={header} listing={listing} onSubmitted={showResult} />}
    </ShopFormStates>
  );
}
