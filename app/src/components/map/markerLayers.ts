/** The location dot lies lowest, so that it never takes a press meant for a shop. */
export const MARKER_Z_INDEXES = { userLocation: 0, inactiveShop: 1, openShop: 2, cluster: 3, selectedShop: 4 } as const;
