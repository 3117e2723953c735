import type { Store } from '@doors/domain';
import { Platform } from 'react-native';

const onAndroid = () => Platform.OS === 'android' || (Platform.OS === 'web' && navigator.userAgent.includes('Android'));

/** Opens the system's maps app at a store. Apple's link also works as a web page, for desktop browsers. */
export function routeUrl({ lat, lon, name }: Store): string {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (!onAndroid()) return `https://maps.apple.com/?daddr=${point}`;
  // Brackets delimit the pin's label.
  return `geo:${point}?q=${point}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}
