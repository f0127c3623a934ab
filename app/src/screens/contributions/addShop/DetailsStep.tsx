import type { Coordinates } from '@drehpunkt/domain';
import Clock from 'lucide-react-native/icons/clock';
import Utensils from 'lucide-react-native/icons/utensils';
import { useRef, type ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { Screen } from '../../../components/layout/Screen';
import { FactsEditor } from '../../../components/shops/FactsEditor';
import { HoursEditor } from '../../../components/shops/HoursEditor';
import { ErrorBanner } from '../../../components/states/ErrorBanner';
import { AddressFields } from '../AddressFields';
import { OptionalSection } from './OptionalSection';
import { PositionPreview, PREVIEW_HEIGHT_DP } from './PositionPreview';
import type { AddShopForm } from './useAddShopForm';

const ADDRESS_FIELD_NAMES = ['name', 'street', 'postcode'] as const;

interface DetailsStepProps extends AddShopForm {
  header: ReactNode;
  position: Coordinates;
  onMovePin: () => void;
}

export function DetailsStep({ header, position, onMovePin, form, mutation, submitForm }: DetailsStepProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const intervals = useController({ control: form.control, name: 'intervals' });
  const facts = useController({ control: form.control, name: 'facts' });

  async function handleSubmit(): Promise<void> {
    await submitForm(position);
    const isAddressRefused = ADDRESS_FIELD_NAMES.some((name) => form.getFieldState(name).invalid);
    if (isAddressRefused) scrollRef.current?.scrollTo({ y: PREVIEW_HEIGHT_DP });
  }

  const footer = (
    <>
      <ErrorBanner error={intervals.fieldState.error?.message ?? mutation.error} />
      <Button label={t('contributions.addShop.submit')} isLoading={mutation.isPending} onPress={handleSubmit} />
    </>
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <PositionPreview position={position} onMovePin={onMovePin} />
      <FormProvider {...form}>
        <AddressFields />
      </FormProvider>
      <OptionalSection topic="hours" icon={Clock} isInitiallyOpen={intervals.fieldState.isDirty}>
        <HoursEditor value={intervals.field.value} onChange={intervals.field.onChange} />
      </OptionalSection>
      <OptionalSection topic="facts" icon={Utensils} isInitiallyOpen={facts.fieldState.isDirty}>
        <FactsEditor value={facts.field.value} onChange={facts.field.onChange} />
      </OptionalSection>
      <AppText variant="caption" color="textMuted">
        {t('contributions.addShop.reviewHint')}
      </AppText>
    </Screen>
  );
}
