import { LinearGradient } from 'expo-linear-gradient';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View, type ViewToken } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getArtworkCategory } from '../../components/artwork/artworkCategory';
import { DishArtwork, TINT_BY_CATEGORY } from '../../components/artwork/DishArtwork';
import { PhotoFill } from '../../components/artwork/PhotoFill';
import { Touchable } from '../../components/controls/Touchable';
import { Tag } from '../../components/display/Tag';
import { usePhotoViewer } from '../../components/photos/usePhotoViewer';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';
import { RADII, SPACING } from '../../theme';

/** The visible height below the status bar. The content's rounded corners overlap a further `RADII.sheet`. */
export const HERO_HEIGHT = 184;

const ARTWORK_SIZE = 164;
const HIGHLIGHT_COLORS = ['rgba(255, 255, 255, 0.6)', 'rgba(255, 255, 255, 0)'] as const;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

export function ShopHero({ shopId, photoIds }: { shopId: string; photoIds: string[] }): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const category = getArtworkCategory(shopId);
  const height = topInset + HERO_HEIGHT + RADII.sheet;

  return (
    <View style={{ height, backgroundColor: TINT_BY_CATEGORY[category] }}>
      <LinearGradient colors={HIGHLIGHT_COLORS} start={{ x: 0, y: 0 }} end={{ x: 0.6, y: 0.6 }} style={styles.artwork}>
        <DishArtwork category={category} size={ARTWORK_SIZE} />
      </LinearGradient>
      {photoIds.length > 0 && <HeroPhotos photoIds={photoIds} height={height} />}
    </View>
  );
}

function HeroPhotos({ photoIds, height }: { photoIds: string[]; height: number }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const openIssueReport = useOpenIssueReport();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const { openViewer, viewer } = usePhotoViewer({
    photoIds,
    onReport: (photoId) => openIssueReport({ kind: 'photo', photoId }),
  });

  const updateVisibleIndex = useCallback(({ viewableItems }: { viewableItems: ViewToken<string>[] }) => {
    setVisibleIndex((index) => viewableItems[0]?.index ?? index);
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={1}
        windowSize={3}
        data={photoIds}
        keyExtractor={(photoId) => photoId}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateVisibleIndex}
        renderItem={({ item: photoId, index }) => (
          <Touchable
            aria-label={t('shop.photos.open', { number: index + 1 })}
            onPress={() => openViewer(index)}
            style={{ width, height }}
          >
            <PhotoFill photoId={photoId} size="full" />
          </Touchable>
        )}
      />
      {/* Keeps the dark status bar legible on a dark photo. */}
      <LinearGradient colors={HIGHLIGHT_COLORS} style={styles.scrim} />
      <View style={styles.counter}>
        <Tag icon={Images} label={`${visibleIndex + 1} / ${photoIds.length}`} />
      </View>
      {viewer}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: RADII.sheet + SPACING.xs },
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, height: '35%', pointerEvents: 'none' },
  counter: { position: 'absolute', end: SPACING.screen, bottom: RADII.sheet + SPACING.md, pointerEvents: 'none' },
});
