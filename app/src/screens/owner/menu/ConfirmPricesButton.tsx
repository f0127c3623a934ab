import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitControls } from '../SubmitControls';
import { useOwnerMutation } from '../useOwnerMutation';

export function ConfirmPricesButton({ shopId, variant }: { shopId: string; variant?: 'secondary' }): ReactNode {
  const { t } = useTranslation();
  const mutation = useOwnerMutation('confirmVerifiedPrices', shopId, t('owner.menu.confirmed'));

  return (
    <SubmitControls
      mutation={mutation}
      variant={variant}
      label={t('owner.menu.confirm')}
      onPress={() => mutation.sendRequest({ shopId })}
    />
  );
}
