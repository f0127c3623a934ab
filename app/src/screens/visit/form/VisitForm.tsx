import { LIMITS } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormPriceField } from '../../../components/forms/FormPriceField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { useStackNavigation } from '../../../routes';
import { getSyncStatus } from '../../../sync/queuedVisit';
import { DeleteVisitButton, type VisitDeletion } from './DeleteVisitButton';
import { DishField } from './DishField';
import { FailedPhotosSheet } from './FailedPhotosSheet';
import { PhotosField } from './PhotosField';
import { PriceOutlierNotice } from './PriceOutlierNotice';
import { StarsField } from './StarsField';
import { useScrollToError } from './useScrollToError';
import { useVisitForm, type VisitFormOptions } from './useVisitForm';
import { VisitFormFooter } from './VisitFormFooter';
import { VisitTimeField } from './VisitTimeField';

interface VisitFormProps extends VisitFormOptions {
  shopName: string;
  deletion?: VisitDeletion;
}

/** The whole screen for logging or editing a visit. */
export function VisitForm({ shopName, deletion, ...options }: VisitFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const form = useVisitForm(options);
  const { control, photos } = form;
  const { scrollRef, handlePriceRowLayout } = useScrollToError(form);
  const isQueued = options.target === 'queue';
  // Each correction remounts the price field, which gives it the focus.
  const [correctionCount, setCorrectionCount] = useState(0);

  function correctPrice(): void {
    form.clearPrice();
    setCorrectionCount(correctionCount + 1);
  }

  function closeForm(): void {
    form.allowExit();
    navigation.goBack();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<StackHeader title={shopName} dismissal="close" />}
      footer={<VisitFormFooter form={form} isQueued={isQueued} />}
    >
      <StarsField control={control} />
      <DishField control={control} shopId={options.shopId} />
      <Row gap="md" align="flex-start" onLayout={handlePriceRowLayout}>
        <Column isFlexible>
          <FormPriceField
            key={correctionCount}
            control={control}
            name="priceText"
            label={t('visit.form.price')}
            autoFocus={correctionCount > 0}
          />
        </Column>
        <Column style={styles.timeColumn}>
          <VisitTimeField control={control} />
        </Column>
      </Row>
      {form.conflictingPriceCents !== null && (
        <PriceOutlierNotice
          shopId={options.shopId}
          referenceCents={form.conflictingPriceCents}
          onCorrect={correctPrice}
          onSaveWithoutPrice={form.submitWithoutPrice}
        />
      )}
      <PhotosField photos={photos} />
      <FormTextField
        control={control}
        name="comment"
        label={t('visit.form.comment')}
        placeholder={t('visit.form.commentPlaceholder')}
        lengthLimit={LIMITS.textLength}
        multiline
      />
      {deletion && <DeleteVisitButton {...deletion} onDeleted={closeForm} />}
      <FailedPhotosSheet
        isOpen={form.isAwaitingPhotoChoice}
        photoCount={photos.failedPhotos.length}
        canKeepPhotos={isQueued && photos.failedPhotos.every(({ errorCode }) => getSyncStatus(errorCode) !== 'refused')}
        onChoose={form.resolveFailedPhotos}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  timeColumn: { flex: 1.25 },
});
