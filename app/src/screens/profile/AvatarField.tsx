import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/artwork/Avatar';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/forms/Field';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { PhotoDraftTile } from '../../components/photos/PhotoDraftTile';
import type { PhotoUpload } from '../../components/photos/usePhotoUpload';

const AVATAR_SIZE = 96;

interface AvatarFieldProps {
  displayName: string;
  /** Shown unless `upload` has a photo. */
  storedPhotoId: string | null;
  upload: PhotoUpload;
  onRemoveStoredPhoto: () => void;
}

export function AvatarField({ displayName, storedPhotoId, upload, onRemoveStoredPhoto }: AvatarFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('profile.edit.avatar');

  return (
    <Field label={label} hint={t('profile.edit.avatarHint')} error={upload.photo?.errorCode}>
      <Row gap="lg">
        {upload.photo ? (
          <PhotoDraftTile
            photo={upload.photo}
            label={label}
            size={AVATAR_SIZE}
            onRetry={upload.retryUpload}
            onRemove={upload.clearPhoto}
          />
        ) : (
          <Avatar name={displayName} photoId={storedPhotoId} size={AVATAR_SIZE} />
        )}
        <Column isFlexible>
          <Button
            label={t('profile.edit.choosePhoto')}
            icon={Camera}
            variant="secondary"
            isCompact
            onPress={upload.choosePhoto}
          />
          {storedPhotoId && !upload.photo ? (
            <Button label={t('profile.edit.removePhoto')} variant="plain" isCompact onPress={onRemoveStoredPhoto} />
          ) : null}
        </Column>
      </Row>
      {upload.sourceSheet}
    </Field>
  );
}
