import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api/deviceState';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/display/Banner';
import { ErrorBanner } from '../../../components/states/ErrorBanner';
import type { VisitFormState } from './useVisitForm';

export function VisitFormFooter({ form, isQueued }: { form: VisitFormState; isQueued: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {isQueued && !isOnline && <Banner icon={WifiOff} message={t('visit.form.offline')} />}
      <ErrorBanner error={form.saveError} />
      <Button
        label={t('visit.form.submit')}
        isLoading={form.isSaving}
        isDisabled={form.photos.picker.isImporting}
        onPress={form.submitForm}
      />
    </>
  );
}
