import { submitShopSchema, UNKNOWN_FACTS, type Coordinates } from '@drehpunkt/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { useCallableMutation, type CallableMutation } from '../../../api/useCallableMutation';
import { useRequestId } from '../../../api/useRequestId';
import { showShopOnMap } from '../../../catalog/mapStore';
import { useDiscardConfirmation } from '../../../components/forms/useDiscardConfirmation';
import { showToast } from '../../../components/overlays/toastStore';
import { useStackNavigation } from '../../../routes';
import { useServices } from '../../../services/appServices';

const formSchema = submitShopSchema.omit(['id', 'lat', 'lng']);

export interface AddShopForm {
  form: UseFormReturn<InferType<typeof formSchema>>;
  mutation: CallableMutation<'submitShop'>;
  submitForm(position: Coordinates): Promise<void>;
}

export function useAddShopForm(): AddShopForm {
  const { t } = useTranslation();
  const { system } = useServices();
  const navigation = useStackNavigation();
  const getRequestId = useRequestId();
  const mutation = useCallableMutation('submitShop');
  const form = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: '', street: '', postcode: '', facts: UNKNOWN_FACTS, intervals: [] },
  });
  const { allowExit } = useDiscardConfirmation(form.formState.isDirty);

  function showSubmittedShop(shop: Coordinates & { id: string }): void {
    system.triggerHaptic('success');
    // The new shop's card occupies the bottom of the map.
    showToast(t('contributions.addShop.submitted'), { edge: 'top' });
    showShopOnMap(shop);
    allowExit();
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  function submitForm(position: Coordinates): Promise<void> {
    return form.handleSubmit((values) => {
      const content = { ...values, ...position };
      const request = { ...content, id: getRequestId(content) };
      mutation.mutate(request, { onSuccess: () => showSubmittedShop(request) });
    })();
  }

  return { form, mutation, submitForm };
}
