import type { DraftLists, StaffOrder } from '@doors/domain';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { smallCatalog } from '../../../domain/testing/shop';
import { createApp } from '../../src/app';
import { readConfig } from '../../src/config';
import { staffFeedbackOf } from '../../src/db/feedback';
import { staffOrderOf } from '../../src/db/orders';
import { openServices } from '../../src/services';

export interface StandInMode {
  /** Each request waits this long before the server sees it. */
  delayMs?: number;
  /** Connections are cut before the server sees the request. */
  offline?: boolean;
  /** Writes get this answer and store nothing. `true` is a 422 for the phone number. */
  refuse?: boolean | { status?: number; error?: string; fields?: Record<string, string>; retryAfter?: number };
  /** Writes are stored, and then the connection is cut in place of the reply. */
  dropReply?: boolean;
}

export interface StandInOptions {
  /** The catalog. By default, `smallCatalog()`. */
  lists?: Partial<DraftLists>;
  /** Server settings. The write limit is off unless set here. */
  env?: Record<string, string>;
  distDir?: string;
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

function answerRefusal(res, refuse) {
  const { status = 422, error = 'invalid', fields = { phone: 'phone_invalid' }, retryAfter } = refuse;
  res.writeHead(status, { 'Content-Type': 'application/json', ...(retryAfter && { 'Retry-After': retryAfter }) });
  res.end(JSON.stringify({ error, fields }));
}

/** The real server over an in-memory database, on a free loopback port, with a network that can be made to fail. */
export async function startStandIn({ lists = smallCatalog(), env = {}, distDir }: StandInOptions = {}) {
  const dataFolder = mkdtempSync(path.join(tmpdir(), 'door-stand-in-'));
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const logged: string[] = [];
  const config = readConfig({ RATE_LIMIT_PER_MINUTE: '0', ...env, PORT: String(port), DATA_DIR: dataFolder });
  const services = openServices(config, { databaseFile: ':memory:', log: (line) => logged.push(line) });
  services.catalog.write({ put: lists });
  const app = createApp(services, distDir);

  let mode: StandInMode = {};
  const delayed = new Set<NodeJS.Timeout>();
  server.on('request', (req, res) => {
    const { delayMs, offline, refuse, dropReply } = mode;
    const isWrite = req.method === 'POST';
    if (offline) return void req.socket.destroy();
    if (dropReply && isWrite) res.end = () => (req.socket.destroy(), res);
    const answer = () => (refuse && isWrite ? answerRefusal(res, refuse) : app(req, res));
    if (delayMs) delayed.add(setTimeout(answer, delayMs));
    else answer();
  });

  const rowsOf = (table: string): any[] => services.db.sqlite.prepare(`SELECT * FROM ${table} ORDER BY seq`).all();
  return {
    url: `http://127.0.0.1:${port}`,
    app,
    services,
    catalog: services.catalog,
    logged,
    /** Replaces the mode; with no argument, all is well again. */
    setMode(next: StandInMode = {}) {
      mode = next;
    },
    /** Oldest first. */
    orders: (): StaffOrder[] => rowsOf('orders').map(staffOrderOf),
    feedback: () => rowsOf('feedback').map(staffFeedbackOf),
    async close() {
      delayed.forEach(clearTimeout);
      server.close();
      server.closeAllConnections();
      await services.close();
      rmSync(dataFolder, { recursive: true, force: true });
    },
  };
}
