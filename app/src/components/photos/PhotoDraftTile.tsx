import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/deviceState';
import { COLORS, createStylesHook, RADII, SPACING } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { ProgressBar } from '../display/ProgressBar';
import { LocalPhotoFill } from './LocalPhotoFill';
import { PhotoScrim } from './PhotoScrim';
import { RemovablePhoto, type RemovablePhotoProps } from './RemovablePhoto';
import { isPhotoUploading, type PhotoDraft } from './usePhotoDrafts';

interface UploadStatusProps {
  photo: PhotoDraft;
  label: string;
  onRetry: () => void;
}

export function PhotoDraftTile({ photo, onRetry, ...frameProps }: UploadStatusProps & RemovablePhotoProps): ReactNode {
  return (
    <RemovablePhoto {...frameProps}>
      <LocalPhotoFill fileName={photo.fileName} />
      {photo.photoId === null && <UploadStatus photo={photo} label={frameProps.label} onRetry={onRetry} />}
    </RemovablePhoto>
  );
}

function UploadStatus({ photo, label, onRetry }: UploadStatusProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (isPhotoUploading(photo)) {
    return (
      <PhotoScrim>
        <ActivityIndicator aria-hidden color={COLORS.dark.textPrimary} />
        <View style={styles.progress}>
          <ProgressBar fraction={photo.uploadedFraction} label={t('photos.uploadingLabel', { photo: label })} />
        </View>
      </PhotoScrim>
    );
  }
  if (photo.errorCode === 'offline' && !isOnline) {
    return (
      <View style={styles.pendingBadge}>
        <Icon icon={CloudUpload} size={16} color="accentText" />
      </View>
    );
  }
  return (
    <Touchable aria-label={t('photos.retryLabel', { photo: label })} onPress={onRetry} style={StyleSheet.absoluteFill}>
      <PhotoScrim>
        <Icon icon={RotateCw} />
        <AppText variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
          {t('photos.retry')}
        </AppText>
      </PhotoScrim>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  progress: {
    position: 'absolute',
    start: SPACING.sm,
    end: SPACING.sm,
    bottom: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.dark.textPrimary,
  },
  pendingBadge: {
    position: 'absolute',
    start: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSubtle,
  },
}));
