import { LIMITS } from '@drehpunkt/domain';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { PhotoFill } from '../../../components/artwork/PhotoFill';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/display/Icon';
import { Field } from '../../../components/forms/Field';
import { Row } from '../../../components/layout/Row';
import { PhotoDraftTile } from '../../../components/photos/PhotoDraftTile';
import { PHOTO_TILE_SIZE, RemovablePhoto } from '../../../components/photos/RemovablePhoto';
import { createStylesHook, RADII, useTheme } from '../../../theme';
import type { VisitPhotos } from './useVisitPhotos';

export function PhotosField({ photos }: { photos: VisitPhotos }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { attachedPhotoIds, detachPhoto, drafts, picker, photoCount, failedPhotos } = photos;

  function getPhotoLabel(index: number): string {
    return t('photos.position', { position: index + 1, total: photoCount });
  }

  return (
    <Field
      label={t('visit.form.photos', { photoCount, total: LIMITS.photosPerVisit })}
      error={failedPhotos[0]?.errorCode}
    >
      <Row gap="sm" isWrapping>
        {attachedPhotoIds.map((photoId, index) => (
          <RemovablePhoto key={photoId} label={getPhotoLabel(index)} onRemove={() => detachPhoto(photoId)}>
            <PhotoFill photoId={photoId} size="thumbnail" />
          </RemovablePhoto>
        ))}
        {drafts.photos.map((photo, index) => (
          <PhotoDraftTile
            key={photo.fileName}
            photo={photo}
            label={getPhotoLabel(attachedPhotoIds.length + index)}
            onRetry={() => drafts.retryUpload(photo)}
            onRemove={() => drafts.removePhoto(photo)}
          />
        ))}
        {photoCount < LIMITS.photosPerVisit && (
          <Touchable
            aria-label={t('photos.add')}
            aria-busy={picker.isImporting}
            disabled={picker.isImporting}
            onPress={picker.choosePhoto}
            style={styles.addButton}
          >
            {picker.isImporting ? (
              <ActivityIndicator aria-hidden color={colors.textMuted} />
            ) : (
              <Icon icon={Camera} size={24} />
            )}
          </Touchable>
        )}
      </Row>
      {picker.sourceSheet}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  addButton: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.photo,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
