import { createShopLink } from '@drehpunkt/domain';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/controls/IconButton';
import { AppText } from '../../components/display/AppText';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { showErrorToast } from '../../components/overlays/toastStore';
import { WatchButton } from '../../components/shops/WatchButton';
import { formatAddress } from '../../i18n/textFormat';
import { useStackNavigation } from '../../routes';
import { useServices } from '../../services/appServices';
import { createStylesHook, DURATIONS_MS, SPACING } from '../../theme';
import type { ShopDetail } from './useShopDetail';

const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: DURATIONS_MS.panel } as const;

/** Floats over the hero. Once that has scrolled away, the bar is opaque and shows the shop's name. */
export function ShopTopBar({ detail, isOpaque }: { detail: ShopDetail; isOpaque: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { system } = useServices();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const topInset = useSafeAreaInsets().top;
  const { summary } = detail;

  function shareShop(): void {
    system
      .shareText([summary.name, formatAddress(summary), createShopLink(summary.id)].join('\n'))
      .catch(showErrorToast);
  }

  return (
    <Row gap="sm" style={[styles.bar, { paddingTop: topInset + SPACING.sm }]}>
      {isFocused && !isOpaque && <StatusBar style="dark" />}
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, FADE_TRANSITION, { opacity: isOpaque ? 1 : 0 }]}
      />
      <IconButton
        icon={ChevronLeft}
        variant="floating"
        label={t('common.actions.back')}
        onPress={() => navigation.goBack()}
      />
      <Column isFlexible>
        {isOpaque && (
          <AppText aria-hidden variant="bodyStrong" numberOfLines={1}>
            {summary.name}
          </AppText>
        )}
      </Column>
      {detail.status === 'active' && (
        <>
          <IconButton icon={Share} variant="floating" label={t('common.actions.share')} onPress={shareShop} />
          <WatchButton shopId={summary.id} />
        </>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.sm,
  },
  background: { backgroundColor: colors.background, borderBottomWidth: 1, borderColor: colors.border },
}));
