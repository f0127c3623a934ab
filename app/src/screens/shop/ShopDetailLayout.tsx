import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createShopKey } from '../../api/queryKeys';
import { Column } from '../../components/layout/Column';
import { usePullToRefresh } from '../../components/layout/usePullToRefresh';
import { createStylesHook, RADII, SIZES, SPACING } from '../../theme';
import { ShopFooter } from './ShopFooter';
import { HERO_HEIGHT, ShopHero } from './ShopHero';
import { ShopTopBar } from './ShopTopBar';
import type { ShopDetail } from './useShopDetail';

/** The scroll offset at which the content reaches the top bar. */
const HERO_HIDDEN_OFFSET = HERO_HEIGHT - SIZES.touchTarget - 2 * SPACING.sm;
const SCROLL_THROTTLE_MS = 32;

interface ShopDetailLayoutProps {
  detail: ShopDetail;
  photoIds: string[];
  children: ReactNode;
}

export function ShopDetailLayout({ detail, photoIds, children }: ShopDetailLayoutProps): ReactNode {
  const styles = useStyles();
  const queryClient = useQueryClient();
  const topInset = useSafeAreaInsets().top;
  const shopId = detail.summary.id;
  const refreshProps = usePullToRefresh(() => queryClient.invalidateQueries({ queryKey: createShopKey(shopId) }));
  const [isHeroHidden, setIsHeroHidden] = useState(false);

  return (
    <View style={styles.screen}>
      <ShopTopBar detail={detail} isOpaque={isHeroHidden} />
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={topInset} />}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={(event) => setIsHeroHidden(event.nativeEvent.contentOffset.y >= HERO_HIDDEN_OFFSET)}
      >
        <ShopHero shopId={shopId} photoIds={photoIds} />
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
      <ShopFooter detail={detail} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    marginTop: -RADII.sheet,
    padding: SPACING.screen,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
