import type { SignedPhoto } from '@drehpunkt/domain';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Button } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { createStylesHook, RADII } from '../../theme';

/** Wide enough to read a photographed A4 page. */
const ENLARGED_WIDTH_DP = 720;

interface SignedPhotoButtonProps {
  photo: SignedPhoto;
  label: string;
  isThumbnail?: boolean;
}

/** A press enlarges the photo. It is never cached, because it may be a proof or hidden content. */
export function SignedPhotoButton({ photo, label, isThumbnail }: SignedPhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const imageProps = { source: photo.url, recyclingKey: photo.id, cachePolicy: 'none' } as const;
  const closeSheet = (): void => setIsEnlarged(false);

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsEnlarged(true)}
        style={[styles.frame, isThumbnail ? styles.thumbnail : styles.preview]}
      >
        <Icon icon={ImageIcon} color="textMuted" />
        <Image
          {...imageProps}
          accessibilityLabel=""
          contentFit={isThumbnail ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      <Sheet
        isOpen={isEnlarged}
        isDraggable={false}
        title={label}
        onClose={closeSheet}
        footer={<Button variant="secondary" label={t('common.actions.done')} onPress={closeSheet} />}
      >
        <AppText variant="caption" color="textMuted">
          {t('admin.enlargedHint')}
        </AppText>
        <ScrollView horizontal style={styles.viewport}>
          <Image
            {...imageProps}
            accessibilityLabel={label}
            style={{ width: ENLARGED_WIDTH_DP, aspectRatio: photo.width / photo.height }}
          />
        </ScrollView>
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.photo,
    backgroundColor: colors.surfaceMuted,
  },
  preview: { aspectRatio: 4 / 3 },
  thumbnail: { width: 64, height: 64 },
  viewport: { borderRadius: RADII.photo },
}));
