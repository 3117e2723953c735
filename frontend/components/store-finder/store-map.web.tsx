/** Mapbox's web library is not part of the app, so a browser shows the list alone. */
export const StoreMap = () => null;
