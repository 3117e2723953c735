import '@/locales';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Frame } from '@/components/shell/frame';
import { NoServer } from '@/components/shell/no-server';
import { SchemeContext } from '@/components/ui/tokens';
import { API_URL } from '@/config/api';
import { useScheme } from '@/hooks/use-scheme';
import { afterPaint } from '@/services/after-paint';
import { startStores } from '@/stores/start';
import { Navigator } from './navigator';
import { useLaunch } from './use-launch';

/** Starts the stores once the first screen is painted, since reading and checking the catalog would hold it up. */
function Stores() {
  useEffect(() => {
    let stop: (() => void) | undefined;
    const cancel = afterPaint(() => (stop = startStores()));
    return () => (stop ?? cancel)();
  }, []);
  return null;
}

export function Root() {
  const { scheme } = useScheme();
  const ready = useLaunch(scheme);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <Frame>{API_URL ? ready && <Navigator /> : <NoServer />}</Frame>
        {API_URL && ready ? <Stores /> : null}
      </SchemeContext>
    </SafeAreaProvider>
  );
}
