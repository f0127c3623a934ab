import { CLAIM_ROLES, claimShopSchema, LIMITS, type Claim, type Shop } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { Banner } from '../../../components/display/Banner';
import { FormRadioChips } from '../../../components/forms/FormRadioChips';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useDiscardConfirmation } from '../../../components/forms/useDiscardConfirmation';
import { useScrollToLastField } from '../../../components/forms/useScrollToLastField';
import { Screen } from '../../../components/layout/Screen';
import { usePhotoUpload } from '../../../components/photos/usePhotoUpload';
import { ShopHeading } from '../../../components/shops/ShopHeading';
import { SubmitControls } from '../SubmitControls';
import { useOwnerMutation } from '../useOwnerMutation';
import { ProofField } from './ProofField';

interface ClaimFormProps {
  shop: Shop;
  previousClaim?: Claim;
  header: ReactNode;
}

export function ClaimForm({ shop, previousClaim, header }: ClaimFormProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useOwnerMutation('claimShop', shop.id, t('owner.claim.sent'));
  const upload = usePhotoUpload('claimProof');
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: yupResolver(claimShopSchema),
    defaultValues: { shopId: shop.id, role: 'owner', phoneNote: '' },
  });
  useDiscardConfirmation(Boolean(formState.dirtyFields.phoneNote) || upload.photo !== null);

  // On a small phone, the two required fields lie below the visible area.
  const scrollRef = useScrollToLastField(Object.keys(formState.errors).length > 0, formState.submitCount);

  function submitForm(): Promise<unknown> {
    setValue('proofPhotoId', upload.photoId ?? '');
    return handleSubmit((request) => mutation.sendRequest(request))();
  }

  const status = { error: mutation.error, isPending: mutation.isPending || upload.isUploading };
  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      footer={<SubmitControls mutation={status} label={t('owner.claim.submit')} onPress={submitForm} />}
    >
      <ShopHeading shop={shop}>
        <AppText variant="caption" color="textMuted">
          {shop.street || shop.city}
        </AppText>
      </ShopHeading>
      {previousClaim?.status === 'rejected' ? (
        <Banner tone="danger" icon={CircleX} title={t('owner.claim.rejected')} message={previousClaim.reason ?? ''} />
      ) : (
        <AppText color="textSecondary">{t('owner.claim.intro')}</AppText>
      )}
      <FormRadioChips
        control={control}
        name="role"
        label={t('owner.claim.role')}
        options={CLAIM_ROLES}
        getLabel={(role) => t(`owner.roles.${role}`)}
      />
      <ProofField upload={upload} error={formState.errors.proofPhotoId && 'claim-proof-required'} />
      <FormTextField
        control={control}
        name="phoneNote"
        label={t('owner.claim.phoneNote')}
        hint={t('owner.claim.phoneNoteHint')}
        lengthLimit={LIMITS.textLength}
        multiline
      />
    </Screen>
  );
}
