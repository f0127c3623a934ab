import { getOpenPredicate, type ShopSummary } from '@drehpunkt/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useNow } from '../../catalog/useNow';
import { getFormatters } from '../../i18n/formatters';
import { useServices } from '../../services/appServices';
import { createStylesHook, RADII, SIZES, useTheme } from '../../theme';
import { formatShopLabel, type PinState } from './markerLabels';
import { MARKER_Z_INDEXES } from './markerLayers';

const ICON_SIZE_DP = 13;
const GAP_DP = 3;
/** The advance of `figureSmall`, which is monospaced. */
const CHARACTER_WIDTH_DP = 8;
/** Padding and border on both sides. */
const FRAME_WIDTH_DP = 18;
const SELECTED_SCALE = 1.3;

function getPinState({ hours, isPending }: ShopSummary, now: Date): PinState {
  if (isPending) return 'pending';
  if (hours.intervals.length === 0) return 'unknown';
  return getOpenPredicate(now)(hours) ? 'open' : 'closed';
}

function computePinWidthDp(amount: string | null, pinState: PinState): number {
  const priceWidthDp = amount === null ? ICON_SIZE_DP : amount.length * CHARACTER_WIDTH_DP;
  return FRAME_WIDTH_DP + priceWidthDp + (pinState === 'open' ? 0 : ICON_SIZE_DP + GAP_DP);
}

interface ShopMarkerProps {
  shop: ShopSummary;
  isSelected?: boolean;
  onPress?: (shop: ShopSummary) => void;
}

export const ShopMarker = memo(function ShopMarker({ shop, isSelected, onPress }: ShopMarkerProps): ReactNode {
  const { MapMarker } = useServices();
  const { colors, colorScheme, language } = useTheme();
  const styles = useStyles();
  const pinState = getPinState(shop, useNow());
  const amount = shop.priceCents === null ? null : getFormatters(language).formatAmount(shop.priceCents);
  const width = computePinWidthDp(amount, pinState);
  const fill = pinState === 'open' ? styles.open : styles.inactive;
  const layer = pinState === 'open' ? 'openShop' : 'inactiveShop';

  return (
    <MapMarker
      key={`${amount} ${pinState} ${colorScheme}`}
      lat={shop.lat}
      lng={shop.lng}
      label={formatShopLabel(shop, pinState, language)}
      widthDp={Math.max(SIZES.touchTarget, Math.ceil(isSelected ? width * SELECTED_SCALE : width))}
      heightDp={SIZES.touchTarget}
      anchor="bottom"
      zIndex={MARKER_Z_INDEXES[isSelected ? 'selectedShop' : layer]}
      onPress={onPress && (() => onPress(shop))}
    >
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <View style={[styles.pill, fill, { width }, isSelected && styles.selectedPill]}>
          {pinState === 'closed' && <Moon size={ICON_SIZE_DP} color={colors.textOnMarker} />}
          {pinState === 'pending' && <Hourglass size={ICON_SIZE_DP} color={colors.textOnMarker} />}
          {pinState === 'unknown' && (
            <Text allowFontScaling={false} style={styles.text}>
              ?
            </Text>
          )}
          {amount === null ? (
            <Utensils size={ICON_SIZE_DP} color={colors.textOnMarker} />
          ) : (
            <Text allowFontScaling={false} style={styles.text}>
              {amount}
            </Text>
          )}
        </View>
        <View style={[styles.tip, fill]} />
      </View>
    </MapMarker>
  );
});

const useStyles = createStylesHook(({ colors, typography }) => ({
  pin: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 2 },
  selectedPin: { transform: [{ scale: SELECTED_SCALE }], transformOrigin: 'bottom' },
  pill: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP_DP,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedPill: { borderColor: colors.accent },
  tip: { width: 8, height: 8, marginTop: -6, transform: [{ scaleY: 1.15 }, { rotate: '45deg' }] },
  open: { backgroundColor: colors.markerOpen },
  inactive: { backgroundColor: colors.markerClosed },
  text: { ...typography.figureSmall, color: colors.textOnMarker },
}));
