import { selectShopFacts, shopFactsSchema } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useShop } from '../../api/shops';
import { AppText } from '../../components/display/AppText';
import { useFormExit } from '../../components/forms/useFormExit';
import { Screen } from '../../components/layout/Screen';
import { FactsEditor } from '../../components/shops/FactsEditor';
import { PendingScreen } from '../../components/states/PendingScreen';
import type { StackScreenProps } from '../../routes';
import { OwnerGuard, type OwnedShopProps } from './OwnerGuard';
import { FactsSkeleton } from './OwnerSkeletons';
import { SubmitControls } from './SubmitControls';
import { useOwnerMutation } from './useOwnerMutation';

const formSchema = object({ facts: shopFactsSchema });

export function OwnerFactsScreen({ route }: StackScreenProps<'OwnerFacts'>): ReactNode {
  const { t } = useTranslation();
  const query = useShop(route.params.shopId);

  return (
    <OwnerGuard title={t('owner.facts.title')} shopId={route.params.shopId} skeleton={<FactsSkeleton />}>
      {(props) =>
        query.data ? (
          <FactsForm {...props} shop={query.data.shop} />
        ) : (
          <PendingScreen header={props.header} queries={[query]} skeleton={<FactsSkeleton />} />
        )
      }
    </OwnerGuard>
  );
}

function FactsForm({ shop, header }: OwnedShopProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useOwnerMutation('setShopFacts', shop.id, t('owner.facts.saved'));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { facts: selectShopFacts(shop) },
  });
  const { field } = useController({ control, name: 'facts' });
  const exitForm = useFormExit(formState.isDirty);
  const submitForm = handleSubmit(({ facts }) => mutation.sendRequest({ ...facts, shopId: shop.id }, exitForm));

  return (
    <Screen
      header={header}
      footer={<SubmitControls mutation={mutation} label={t('common.actions.save')} onPress={submitForm} />}
    >
      <AppText color="textSecondary">{t('owner.facts.hint')}</AppText>
      <FactsEditor value={field.value} onChange={field.onChange} />
    </Screen>
  );
}
