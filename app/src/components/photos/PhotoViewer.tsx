import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING, ThemeProvider, useTheme } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';
import { useModalProps } from '../overlays/modalStore';
import { useBackHandler } from '../overlays/useBackHandler';
import { PhotoPager } from './PhotoPager';

export interface PhotoListProps {
  photoIds: string[];
  /** Adds a report button to the viewer, which closes before this is called. */
  onReport?: (photoId: string) => void;
}

interface PhotoViewerProps extends PhotoListProps {
  initialIndex: number;
  onClose: () => void;
}

/** Covers the whole window while it is mounted and its screen is focused. */
export function PhotoViewer({ photoIds, initialIndex, onClose, onReport }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const modalProps = useModalProps(isFocused);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // A live list can lose photos while the viewer is open.
  const index = Math.min(selectedIndex, photoIds.length - 1);
  const photoId = photoIds[index];
  useBackHandler(true, onClose);
  if (!isFocused) return null;

  function reportPhoto(): void {
    onClose();
    if (photoId) onReport?.(photoId);
  }

  return (
    <Portal>
      <ThemeProvider colorScheme="dark" language={language}>
        <View
          {...modalProps}
          aria-label={t('photos.title')}
          onAccessibilityEscape={onClose}
          style={[StyleSheet.absoluteFill, styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <StatusBar style="light" />
          <Row justify="space-between" style={styles.toolbar}>
            <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
            {onReport && <IconButton icon={Flag} label={t('photos.report')} onPress={reportPhoto} />}
          </Row>
          <PhotoPager photoIds={photoIds} index={index} onIndexChange={setSelectedIndex} />
          <Row gap="md" justify="space-between" style={styles.toolbar}>
            <View style={styles.buttonSlot}>
              {index > 0 && (
                <IconButton
                  icon={ChevronLeft}
                  label={t('photos.previous')}
                  onPress={() => setSelectedIndex(index - 1)}
                />
              )}
            </View>
            <AppText aria-live="polite" variant="label" color="textSecondary">
              {t('photos.position', { position: index + 1, total: photoIds.length })}
            </AppText>
            <View style={styles.buttonSlot}>
              {index < photoIds.length - 1 && (
                <IconButton icon={ChevronRight} label={t('photos.next')} onPress={() => setSelectedIndex(index + 1)} />
              )}
            </View>
          </Row>
        </View>
      </ThemeProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: COLORS.dark.background },
  toolbar: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  buttonSlot: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
