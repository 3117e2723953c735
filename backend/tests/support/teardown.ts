import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Services } from '../../src/services';
import { smtpSender } from '../../src/services/mail/sender';
import { startMailbox } from './mailbox';
import { startStandIn, type StandInOptions } from './stand-in';

const jobs: (() => unknown)[] = [];

afterEach(async () => {
  for (const job of jobs.splice(0).reverse()) await job();
});

/** Runs `job` when the current test has ended, last in first out. */
export const afterTest = (job: () => unknown) => void jobs.push(job);

export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'door-test-'));
  afterTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function standIn(options?: StandInOptions) {
  const shop = await startStandIn(options);
  afterTest(shop.close);
  return shop;
}

export async function openMailbox(serverOptions?: object) {
  const mailbox = await startMailbox(serverOptions);
  afterTest(mailbox.stop);
  return mailbox;
}

/** It stops when the services are closed. */
export const startMail = (services: Services) => services.mail.start(smtpSender(services, services.config.smtp!));
