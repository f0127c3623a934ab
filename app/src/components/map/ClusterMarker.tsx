import type { Language, ShopCell } from '@drehpunkt/domain';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { getFormatters } from '../../i18n/formatters';
import { useServices } from '../../services/appServices';
import { createStylesHook, RADII, SIZES, useTheme } from '../../theme';
import { formatClusterLabel } from './markerLabels';
import { MARKER_Z_INDEXES } from './markerLayers';

const FRAME_WIDTH_DP = 20;
const CHARACTER_WIDTH_DP = 7;

interface ClusterMarkerProps {
  cell: ShopCell;
  onPress?: (cell: ShopCell) => void;
}

interface ClusterTexts {
  countText: string;
  label: string;
}

const textsByKey = new Map<string, ClusterTexts>();

/** Cached, because plural resolution and number formatting are slow and most counts recur. */
function getClusterTexts(shopCount: number, language: Language): ClusterTexts {
  const key = `${language} ${shopCount}`;
  const texts = textsByKey.get(key) ?? {
    countText: getFormatters(language).formatCount(shopCount),
    label: formatClusterLabel(shopCount, language),
  };
  textsByKey.set(key, texts);
  return texts;
}

/** Every pan creates new cells, most of which hold the same shops as before. */
function arePropsEqual(previous: ClusterMarkerProps, next: ClusterMarkerProps): boolean {
  const nextShops = next.cell.shops;
  return (
    previous.onPress === next.onPress &&
    previous.cell.shops.length === nextShops.length &&
    previous.cell.shops.every((shop, index) => shop === nextShops[index])
  );
}

export const ClusterMarker = memo(function ClusterMarker({ cell, onPress }: ClusterMarkerProps): ReactNode {
  const { MapMarker } = useServices();
  const { colorScheme, language } = useTheme();
  const styles = useStyles();
  const { countText, label } = getClusterTexts(cell.shops.length, language);
  const diameterDp = Math.max(SIZES.touchTarget, FRAME_WIDTH_DP + countText.length * CHARACTER_WIDTH_DP);

  return (
    <MapMarker
      key={`${countText} ${colorScheme}`}
      lat={cell.lat}
      lng={cell.lng}
      label={label}
      widthDp={diameterDp}
      heightDp={diameterDp}
      anchor="center"
      zIndex={MARKER_Z_INDEXES.cluster}
      onPress={onPress && (() => onPress(cell))}
    >
      <View style={styles.bubble}>
        <Text allowFontScaling={false} style={styles.count}>
          {countText}
        </Text>
      </View>
    </MapMarker>
  );
}, arePropsEqual);

const useStyles = createStylesHook(({ colors, typography }) => ({
  bubble: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.markerRing,
    backgroundColor: colors.surfaceInverse,
  },
  count: { ...typography.figureSmall, fontSize: 12, color: colors.textInverse },
}));
