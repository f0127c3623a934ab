export type MapServices = object;
