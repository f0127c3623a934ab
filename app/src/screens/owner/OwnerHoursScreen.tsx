import { dropPastClosureDays, openingHoursSchema, type OpeningHours } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '../../api/shops';
import { useNow } from '../../catalog/useNow';
import { AppText } from '../../components/display/AppText';
import { useFormExit } from '../../components/forms/useFormExit';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { HoursEditor } from '../../components/shops/HoursEditor';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { PendingScreen } from '../../components/states/PendingScreen';
import type { StackScreenProps } from '../../routes';
import { ClosureDaysField } from './ClosureDaysField';
import { OwnerGuard, type OwnedShopProps } from './OwnerGuard';
import { HoursSkeleton } from './OwnerSkeletons';
import { SubmitControls } from './SubmitControls';
import { useOwnerMutation } from './useOwnerMutation';

export function OwnerHoursScreen({ route }: StackScreenProps<'OwnerHours'>): ReactNode {
  const { t } = useTranslation();
  const query = useShop(route.params.shopId);

  return (
    <OwnerGuard title={t('owner.hours.title')} shopId={route.params.shopId} skeleton={<HoursSkeleton />}>
      {(props) =>
        query.data ? (
          <HoursForm {...props} hours={query.data.hours} />
        ) : (
          <PendingScreen header={props.header} queries={[query]} skeleton={<HoursSkeleton />} />
        )
      }
    </OwnerGuard>
  );
}

function HoursForm({ shop, header, hours }: OwnedShopProps & { hours: OpeningHours }): ReactNode {
  const { t } = useTranslation();
  const mutation = useOwnerMutation('setOpeningHours', shop.id, t('owner.hours.saved'));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(openingHoursSchema),
    defaultValues: dropPastClosureDays(hours, useNow()),
  });
  const intervals = useController({ control, name: 'intervals' }).field;
  const closureDays = useController({ control, name: 'closureDays' }).field;
  const exitForm = useFormExit(formState.isDirty);
  const submitForm = handleSubmit((values) => mutation.sendRequest({ ...values, shopId: shop.id }, exitForm));

  // The refused weekday may be scrolled out of view, so its error is repeated at the button.
  const footer = (
    <>
      <ErrorBanner error={formState.errors.intervals?.message} />
      <SubmitControls mutation={mutation} label={t('common.actions.save')} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Section title={t('owner.closures.title')}>
        <ClosureDaysField value={closureDays.value} onChange={closureDays.onChange} />
      </Section>
      <Section title={t('owner.hours.week')}>
        {intervals.value.length === 0 && <AppText color="textSecondary">{t('owner.hours.emptyHint')}</AppText>}
        <HoursEditor value={intervals.value} onChange={intervals.onChange} />
      </Section>
    </Screen>
  );
}
