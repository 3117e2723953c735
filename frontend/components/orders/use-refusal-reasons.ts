import { roomOrName, type PlacedOrder } from '@doors/domain';
import { useLocale } from '@/hooks/use-locale';

/** Why the server refused an order, in words. `except` names the fields whose faults show elsewhere. */
export function useRefusalReasons(order: PlacedOrder | undefined, except: readonly string[] = []): string[] {
  const { fault } = useLocale();
  const reasons = Object.entries(order?.faults ?? {}).flatMap(([path, code]) => {
    if (except.includes(path)) return [];
    const [field, at] = path.split('.');
    const line = field === 'lines' ? order?.lines[Number(at)] : undefined;
    return [line && roomOrName(line.item), fault(code)].filter(Boolean).join(': ');
  });
  return [...new Set(reasons)];
}
