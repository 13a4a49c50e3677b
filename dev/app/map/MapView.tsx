export const MapView = undefined;
