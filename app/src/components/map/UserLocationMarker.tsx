import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUserPosition } from '../../catalog/locationStore';
import { useServices } from '../../services/appServices';
import { createStylesHook, RADII } from '../../theme';
import { MARKER_Z_INDEXES } from './markerLayers';

/** Smaller than any pin, because Google Maps gives a press to the topmost marker. */
const HALO_DIAMETER_DP = 30;

/** Subscribes to the position itself, so that a location update renders no other marker. */
export function UserLocationMarker(): ReactNode {
  const { t } = useTranslation();
  const { MapMarker } = useServices();
  const styles = useStyles();
  const position = useUserPosition();
  if (!position) return null;

  return (
    <MapMarker
      lat={position.lat}
      lng={position.lng}
      label={t('map.userLocation')}
      widthDp={HALO_DIAMETER_DP}
      heightDp={HALO_DIAMETER_DP}
      anchor="center"
      zIndex={MARKER_Z_INDEXES.userLocation}
    >
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
    </MapMarker>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  halo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: `${colors.markerUser}2E`,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.textOnMarker,
    backgroundColor: colors.markerUser,
  },
}));
