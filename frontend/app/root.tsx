import '@/locales';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Frame } from '@/components/shell/frame';
import { NoServer } from '@/components/shell/no-server';
import { SchemeContext } from '@/components/ui/tokens';
import { API_URL } from '@/config/api';
import { useScheme } from '@/hooks/use-scheme';
import { queryClient } from '@/services/query-client';
import { startStores } from '@/stores/start';
import { Navigator } from './navigator';
import { useLaunch } from './use-launch';

/** Checking what is stored would otherwise hold up Home's first frame. */
function startStoresNextFrame(): () => void {
  let stop = () => cancelAnimationFrame(frame);
  const frame = requestAnimationFrame(() => (stop = startStores()));
  return () => stop();
}

export function Root() {
  const { scheme } = useScheme();
  const ready = useLaunch(scheme);
  useEffect(() => (API_URL ? startStoresNextFrame() : undefined), []);
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SchemeContext value={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <Frame>{API_URL ? ready && <Navigator /> : <NoServer />}</Frame>
        </SchemeContext>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
