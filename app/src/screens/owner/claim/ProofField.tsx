import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Field } from '../../../components/forms/Field';
import { Row } from '../../../components/layout/Row';
import { PhotoDraftTile } from '../../../components/photos/PhotoDraftTile';
import type { PhotoUpload } from '../../../components/photos/usePhotoUpload';

const TILE_SIZE = 112;

export function ProofField({ upload, error }: { upload: PhotoUpload; error?: string }): ReactNode {
  const { t } = useTranslation();
  const label = t('owner.claim.proof');

  return (
    <Field label={label} hint={t('owner.claim.proofHint')} error={upload.photo ? upload.photo.errorCode : error}>
      {upload.photo ? (
        <Row>
          <PhotoDraftTile
            photo={upload.photo}
            label={label}
            size={TILE_SIZE}
            onRetry={upload.retryUpload}
            onRemove={upload.clearPhoto}
          />
        </Row>
      ) : (
        <Button label={t('owner.claim.addProof')} icon={Camera} variant="secondary" onPress={upload.choosePhoto} />
      )}
      {upload.sourceSheet}
    </Field>
  );
}
