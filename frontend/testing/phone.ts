import { Platform } from 'react-native';
import { httpFetch } from './http-fetch';
import { createPhoneStorage } from './phone-storage';

const { OS } = Platform;
const never = () => new Promise<never>(() => undefined);

// Libraries and schemas hold none of the app's state, so every launch shares them instead of loading them again.
const LIBRARIES = [
  '@/stores/shopper-migration',
  '@/stores/shopper-salvage',
  '@/stores/shopper-schema',
  '@doors/domain',
  '@doors/domain/src/catalog/highlights',
  '@tanstack/react-query',
  'expo-crypto',
  'expo-file-system',
  'semver/functions/lt',
  'zustand',
].map((name) => [name, require(name)]);

const launches = new Map<string, (path: string, init: any) => Promise<unknown>>();

/** Lets everything that is not waiting for a timer or a socket run to its end. */
export const settle = () => new Promise((resolve) => require('node:timers').setImmediate(resolve));

/** Fakes only the app's timers, so that sockets and the server keep working. */
export const fakeAppTimers = () =>
  jest.useFakeTimers({ doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'] });

export function wipeFiles(): void {
  const { Directory, Paths } = require('expo-file-system');
  for (const entry of new Directory(Paths.document).list()) entry.delete();
}

/**
 * A phone whose storage outlives the app. Each `launch` kills the running app, so that nothing it had under way can
 * finish, and starts a fresh copy of the real stores and services.
 */
export function createPhone(serverUrl: string) {
  const storage = createPhoneStorage();
  let kill = () => undefined as void;

  const phone = {
    storage,
    /** Replace it to put something between the app and the server. */
    network: (path: string, init: any): Promise<unknown> => httpFetch(serverUrl + path, init),
    /** The paths that the app has asked for, oldest first. */
    requests: [] as string[],
    kill: () => kill(),

    launch({ version = '1.0.0' } = {}) {
      kill();
      let alive = true;
      const whileAlive =
        (call) =>
        (...args) =>
          alive ? call(...args).finally(() => (alive ? undefined : never())) : never();

      const origin = `http://launch-${launches.size}.test`;
      launches.set(
        origin,
        whileAlive((path, init) => {
          phone.requests.push(path);
          return phone.network(path, init);
        }),
      );
      global.fetch = (url: any, init) => {
        const [, from, path] = /^(http:\/\/[^/]+)(.*)$/.exec(url);
        return launches.get(from)(path, init) as any;
      };

      const listeners = { network: () => undefined, foreground: (_state: string) => undefined };
      const listen = (name, listener) => ((listeners[name] = listener), { remove: () => undefined });
      const AppState = { addEventListener: (_, listener) => listen('foreground', listener) };

      jest.resetModules();
      jest.doMock('react-native', () => ({ AppState, Platform: { OS } }));
      for (const [name, library] of LIBRARIES) jest.doMock(name, () => library);
      jest.doMock('@/config/api', () => ({ API_URL: origin, APP_VERSION: version }));
      jest.doMock('expo-network', () => ({ addNetworkStateListener: (listener) => listen('network', listener) }));
      jest.doMock('@react-native-async-storage/async-storage', () => ({
        getAllKeys: whileAlive(() => storage.getAllKeys()),
        multiGet: whileAlive((keys) => storage.multiGet(keys)),
        multiSet: whileAlive((pairs) => storage.multiSet(pairs)),
      }));
      const stores = ['basket', 'catalog', 'designs', 'outbox', 'preferences', 'shopper', 'start', 'tracking'];
      const app = Object.assign(
        {},
        require('@/services/media'),
        require('@/services/logger'),
        ...stores.map((name) => require(`../stores/${name}`)),
      );

      const stop = app.startStores();
      kill = () => {
        alive = false;
        launches.set(origin, never);
        stop();
      };
      return { ...app, reconnect: () => listeners.network(), toForeground: () => listeners.foreground('active') };
    },
  };
  return phone;
}
