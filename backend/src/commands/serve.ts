import { createApp } from '../app';
import { localAddress, readConfig } from '../config';
import { openServices, type Services } from '../services';
import { ensurePassword } from '../services/admin/password';
import { listen } from './listener';

/** A stalled client or mail server holds up a stop for no longer. Whatever was acknowledged is on the disk already. */
const STOP_WITHIN_MS = 8000;

function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  const exit = () => process.exit(0);
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      setTimeout(exit, STOP_WITHIN_MS);
      stopping ??= stop().then(exit);
    });
  }
}

function startMail({ config, mail, log }: Services): void {
  if (!config.smtp)
    log(`SMTP_URL and STAFF_EMAIL are not both set, so e-mails wait in the queue (${mail.unsent()} now).`);
}

export async function serve(distDir: string): Promise<void> {
  // A log on a full disk or a closed pipe is no reason to stop serving.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);

  const { port, host } = readConfig(process.env);
  const listener = await listen(port, host);
  // With PORT=0 the system has only now chosen the port, which the default PUBLIC_URL needs.
  const services = openServices(readConfig({ ...process.env, PORT: String(listener.port) }));
  await ensurePassword(services);
  startMail(services);
  listener.open(createApp(services, distDir));
  stopOnSignal(() => listener.drain().then(services.close));

  const address = localAddress(host, listener.port);
  services.log(`Door Catalog is at ${address}\nThe admin page is at ${address}/admin`);
}
