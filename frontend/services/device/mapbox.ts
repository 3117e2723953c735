import Mapbox from '@rnmapbox/maps';

/** Call before showing a map. The token goes first, because Android needs it to switch telemetry off. */
export async function startMapbox(token: string): Promise<void> {
  await Mapbox.setAccessToken(token);
  Mapbox.setTelemetryEnabled(false);
}
