export const MARKER_Z_INDEXES = { inactiveShop: 1, openShop: 2, cluster: 3, userLocation: 4, selectedShop: 5 } as const;
