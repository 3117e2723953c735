import { setTimeout as sleep } from 'node:timers/promises';
import { startStandIn, type StandIn } from '../../backend/tests/support/stand-in';
import { createPhone, fakeAppTimers, wipeFiles } from './phone';

/** Waits, on the real clock, until `check` stops throwing. */
export async function eventually(check: () => unknown): Promise<void> {
  for (let tries = 0; ; tries++) {
    try {
      return void check();
    } catch (failure) {
      if (tries === 3000) throw failure;
      await sleep(10);
    }
  }
}

/** Gives each test its own stand-in server and an empty phone, whose timers move only when the test moves them. */
export function withShopAndPhone() {
  const scene = {} as { server: StandIn; phone: ReturnType<typeof createPhone> };
  beforeEach(async () => {
    wipeFiles();
    scene.server = await startStandIn();
    scene.phone = createPhone(scene.server.url);
    fakeAppTimers();
  });
  afterEach(async () => {
    scene.phone.kill();
    jest.useRealTimers();
    await scene.server.close();
  });
  return scene;
}
