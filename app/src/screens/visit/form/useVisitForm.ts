import { AppError, getErrorCode } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDiscardConfirmation } from '../../../components/forms/useDiscardConfirmation';
import { useFormatters } from '../../../i18n/formatters';
import { useServices } from '../../../services/appServices';
import type { QueuedPhoto, VisitDetails } from '../../../sync/queuedVisit';
import { usePriceCheck } from './usePriceCheck';
import { useVisitPhotos, type VisitPhotos, type VisitPhotoSelection } from './useVisitPhotos';
import { convertToVisitDetails, createDefaultValues, visitFormSchema, type VisitFormValues } from './visitFormSchema';

export interface VisitFormOptions {
  shopId: string;
  /** A new or queued visit is saved to the queue, which works offline; a stored one is saved to the server. */
  target: 'queue' | 'server';
  initialDetails?: VisitDetails;
  initialPhotos?: Partial<VisitPhotoSelection>;
  saveVisit: (details: VisitDetails, photos: VisitPhotoSelection) => Promise<void>;
  /** May leave the screen without a confirmation. */
  onSaved: () => void;
}

export type FailedPhotosChoice = 'keep' | 'omit' | 'cancel';

export interface VisitFormState {
  control: Control<VisitFormValues>;
  photos: VisitPhotos;
  isSaving: boolean;
  /** The fields that stopped the last refused submission; a new array each time. */
  refusedFieldNames: string[];
  saveError: Error | null;
  /** The shop's price while the entered one is refused as an outlier. */
  conflictingPriceCents: number | null;
  isAwaitingPhotoChoice: boolean;
  submitForm: () => void;
  submitWithoutPrice: () => void;
  clearPrice: () => void;
  resolveFailedPhotos: (choice: FailedPhotosChoice) => void;
  allowExit: () => void;
}

/** A submission passes the schema, then the price checks, then the question about failed photos. */
export function useVisitForm(options: VisitFormOptions): VisitFormState {
  const { shopId, target, initialDetails, initialPhotos, saveVisit, onSaved } = options;
  const { system } = useServices();
  const { control, formState, handleSubmit, setError, setValue } = useForm<VisitFormValues>({
    resolver: yupResolver(visitFormSchema),
    defaultValues: createDefaultValues(initialDetails, useFormatters()),
  });
  const photos = useVisitPhotos(initialPhotos);
  const priceCheck = usePriceCheck(shopId);
  const [referenceCents, setReferenceCents] = useState<number | null>(null);
  const [pendingDetails, setPendingDetails] = useState<VisitDetails | null>(null);
  const [refusedFieldNames, setRefusedFieldNames] = useState<string[]>([]);

  function refuseFields(fieldNames: string[]): void {
    system.triggerHaptic('error');
    setRefusedFieldNames(fieldNames);
  }

  function refusePrice(conflictingPriceCents: number): void {
    setReferenceCents(conflictingPriceCents);
    setError('priceText', { message: 'price-outlier' });
    refuseFields(['priceText']);
  }

  const saving = useMutation({
    mutationFn: ({ details, drafts }: { details: VisitDetails; drafts: QueuedPhoto[] }) =>
      saveVisit(details, {
        attachedPhotoIds: photos.attachedPhotoIds,
        localPhotos: drafts.map(({ fileName, uploadId, photoId }) => ({ fileName, uploadId, photoId })),
      }),
  });
  // The queue already holds the visit while the form waits for the server.
  const isEnqueued = target === 'queue' && saving.isPending;
  const { allowExit } = useDiscardConfirmation((formState.isDirty || photos.hasChanges) && !isEnqueued);

  function saveDetails(details: VisitDetails, drafts: QueuedPhoto[]): void {
    saving.mutate({ details, drafts }, { onSuccess: handleSuccess, onError: handleError });
  }

  function handleSuccess(): void {
    system.triggerHaptic('success');
    allowExit();
    onSaved();
  }

  function handleError(error: Error): void {
    if (error instanceof AppError && error.code === 'price-outlier') refusePrice(Number(error.params.referenceCents));
    else system.triggerHaptic('error');
  }

  async function submitValues(values: VisitFormValues): Promise<void> {
    const details = convertToVisitDetails(values, new Date());
    // Only the server can leave a stored visit's own report out of the comparison.
    const conflictingPriceCents = target === 'queue' ? priceCheck.findConflictingPriceCents(details) : null;
    if (conflictingPriceCents !== null) return refusePrice(conflictingPriceCents);

    const isPriceChanged = details.priceCents !== initialDetails?.priceCents;
    if (isPriceChanged && !(await priceCheck.confirmPrice(details))) return;

    if (photos.failedPhotos.length > 0) setPendingDetails(details);
    else saveDetails(details, photos.drafts.photos);
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void handleSubmit(submitValues, (errors) => refuseFields(Object.keys(errors)))();
  }

  function clearPrice(): void {
    setValue('priceText', '', { shouldDirty: true, shouldValidate: true });
  }

  return {
    control,
    photos,
    isSaving: saving.isPending || saving.isSuccess,
    refusedFieldNames,
    saveError: getErrorCode(saving.error) === 'price-outlier' ? null : saving.error,
    conflictingPriceCents: formState.errors.priceText?.message === 'price-outlier' ? referenceCents : null,
    isAwaitingPhotoChoice: pendingDetails !== null,
    submitForm,
    clearPrice,
    allowExit,
    submitWithoutPrice() {
      clearPrice();
      submitForm();
    },
    resolveFailedPhotos(choice) {
      setPendingDetails(null);
      if (!pendingDetails || choice === 'cancel') return;
      const drafts = photos.drafts.photos.filter((photo) => choice === 'keep' || !photos.failedPhotos.includes(photo));
      saveDetails(pendingDetails, drafts);
    },
  };
}
