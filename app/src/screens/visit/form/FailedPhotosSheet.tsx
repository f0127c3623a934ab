import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { Sheet } from '../../../components/overlays/Sheet';
import type { FailedPhotosChoice } from './useVisitForm';

interface FailedPhotosSheetProps {
  isOpen: boolean;
  photoCount: number;
  /** The queue can upload these photos later. */
  canKeepPhotos: boolean;
  onChoose: (choice: FailedPhotosChoice) => void;
}

export function FailedPhotosSheet({ isOpen, photoCount, canKeepPhotos, onChoose }: FailedPhotosSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => onChoose('cancel')}
      title={t('visit.failedPhotos.title', { count: photoCount })}
      footer={
        <>
          <Button label={t('visit.failedPhotos.saveWithout', { count: photoCount })} onPress={() => onChoose('omit')} />
          {canKeepPhotos && (
            <Button variant="secondary" label={t('visit.failedPhotos.keep')} onPress={() => onChoose('keep')} />
          )}
          <Button variant="plain" label={t('common.actions.cancel')} onPress={() => onChoose('cancel')} />
        </>
      }
    >
      <AppText color="textSecondary">{t('visit.failedPhotos.message')}</AppText>
    </Sheet>
  );
}
