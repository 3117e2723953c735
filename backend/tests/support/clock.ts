import { afterTest } from './teardown';

/** Sets the date for the rest of the test, and leaves timers running. */
export function setClock(time: string) {
  const timers = ['nextTick', 'queueMicrotask', 'hrtime', 'performance', 'setImmediate', 'clearImmediate'] as const;
  jest.useFakeTimers({
    now: new Date(time),
    doNotFake: [...timers, 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  afterTest(jest.useRealTimers);
}
