import {
  computeDistanceMeters,
  createBoundsAround,
  createShopCell,
  GERMANY_BOUNDS,
  getBoundsCenter,
  isWithinBounds,
  type Bounds,
  type Coordinates,
} from '@drehpunkt/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useUserPosition } from '../../catalog/locationStore';
import { useShopsInBounds } from '../../catalog/useCatalog';
import { IconButton } from '../../components/controls/IconButton';
import { Banner } from '../../components/display/Banner';
import { PositionPin } from '../../components/map/PositionPin';
import { ShopMap } from '../../components/map/ShopMap';
import { MAP_LOGO_HEIGHT_DP } from '../../services/map';
import { createStylesHook, RADII, SPACING } from '../../theme';

const CAMERA_RADIUS_METERS = 100;
/** From the centre to a corner. In a wider view, the pin's tip covers several buildings. */
const MAX_VIEW_RADIUS_METERS = 1500;

interface PositionPickerProps {
  /** Without it, the map starts with all of Germany. */
  initialPosition: Coordinates | null;
  /** Receives `null` while the map is zoomed out too far. */
  onChange: (position: Coordinates | null) => void;
  style: StyleProp<ViewStyle>;
}

function isZoomedIn(bounds: Bounds): boolean {
  const corner = { lat: bounds.north, lng: bounds.east };
  return computeDistanceMeters(getBoundsCenter(bounds), corner) <= MAX_VIEW_RADIUS_METERS;
}

/** The user moves the map, with the listed shops on it, under a fixed pin. */
export function PositionPicker({ initialPosition, onChange, style }: PositionPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [cameraBounds, setCameraBounds] = useState(() =>
    initialPosition ? createBoundsAround(initialPosition, CAMERA_RADIUS_METERS) : GERMANY_BOUNDS,
  );
  const [visibleBounds, setVisibleBounds] = useState(cameraBounds);
  const isPrecise = isZoomedIn(visibleBounds);
  const { data: shops } = useShopsInBounds(visibleBounds, isPrecise);
  const cells = useMemo(
    () => (isPrecise ? shops?.filter((shop) => isWithinBounds(shop, visibleBounds)).map(createShopCell) : undefined),
    [isPrecise, shops, visibleBounds],
  );

  function handleBoundsChange(bounds: Bounds): void {
    setVisibleBounds(bounds);
    onChange(isZoomedIn(bounds) ? getBoundsCenter(bounds) : null);
  }

  return (
    <View style={[styles.frame, style]}>
      <ShopMap cameraBounds={cameraBounds} cells={cells} onBoundsChange={handleBoundsChange} />
      <PositionPin />
      {!isPrecise && <Banner tone="accent" icon={ZoomIn} message={t('contributions.pin.zoomIn')} style={styles.hint} />}
      <LocateButton onLocate={(position) => setCameraBounds(createBoundsAround(position, CAMERA_RADIUS_METERS))} />
    </View>
  );
}

/** A component of its own, so that a location update does not render the map. */
function LocateButton({ onLocate }: { onLocate: (position: Coordinates) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = useUserPosition();
  if (!position) return null;

  return (
    <View style={styles.locateButton}>
      <IconButton variant="floating" icon={LocateFixed} label={t('map.locate')} onPress={() => onLocate(position)} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.card, borderWidth: 1, borderColor: colors.border },
  hint: { position: 'absolute', top: SPACING.md, start: SPACING.md, end: SPACING.md },
  locateButton: { position: 'absolute', end: SPACING.md, bottom: MAP_LOGO_HEIGHT_DP },
}));
