import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome', 'chrome.exe'];

function firstOnPath(names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter).filter(Boolean);
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

/** Chromium or Chrome on PATH. Undefined leaves Playwright to use its own. */
export const browserOnPath = () => firstOnPath(NAMES);

/** The same engine with no window around it, where a whole browser builds one, with its toolbar, for each test. */
export const shellOnPath = () => firstOnPath(['chromium-headless-shell', 'chrome-headless-shell']);

/** A fake camera, which a test grants or denies through the context's permissions. */
export const FAKE_CAMERA = '--use-fake-device-for-media-stream';

/** Marks a test that asks for the camera. */
export const CAMERA = { tag: '@camera' };

export const QUIET_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-pings',
  // The browser's own services cannot reach out either.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

export const launchOptions: LaunchOptions = { executablePath: browserOnPath(), args: [...QUIET_ARGS, FAKE_CAMERA] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'Europe/Moscow',
};
