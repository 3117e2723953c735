/** Empty when the build has no token; the stores are then listed without a map. */
export const mapboxToken = () => process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim() ?? '';
