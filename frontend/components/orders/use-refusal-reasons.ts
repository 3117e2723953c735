import { useLocale } from '@/hooks/use-locale';
import type { PlacedOrder } from '@/stores/shopper-schema';

/** Why the server refused an order, in words. `except` names the fields whose faults show elsewhere. */
export function useRefusalReasons(order: PlacedOrder | undefined, except: readonly string[] = []): string[] {
  const { fault } = useLocale();
  const reasons = Object.entries(order?.faults ?? {}).flatMap(([path, code]) => {
    if (except.includes(path)) return [];
    const [field, at] = path.split('.');
    const line = field === 'lines' ? order?.lines[Number(at)] : undefined;
    return [line?.item.name, fault(code)].filter(Boolean).join(': ');
  });
  return [...new Set(reasons)];
}
