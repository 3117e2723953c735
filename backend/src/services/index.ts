import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { ServerConfig } from '../config';
import { connect, DATABASE_FILE, type Connection } from '../db/connection';
import { metaTable, type Meta } from '../db/meta';
import { stopJobs } from '../jobs';
import { CatalogService } from './catalog';
import { feedbackService, type FeedbackService } from './feedback';
import { MailWorker } from './mail/worker';
import { mediaStore, type MediaStore } from './media';
import { orderService, type OrderService } from './orders';
import { stockService, type StockService } from './stock';

export interface Services {
  config: ServerConfig;
  /** Never give it a device id or a shopper's details. */
  log: (line: string) => void;
  db: Connection;
  meta: Meta;
  catalog: CatalogService;
  media: MediaStore;
  stock: StockService;
  orders: OrderService;
  feedback: FeedbackService;
  mail: MailWorker;
  close(): Promise<void>;
}

interface Overrides {
  /** In place of the one in the data folder; `:memory:` for none on the disk. */
  databaseFile?: string;
  log?: Services['log'];
}

/** Opens the data folder, creating and migrating as needed. Nothing runs until it is called or started. */
export function openServices(config: ServerConfig, { databaseFile, log = console.log }: Overrides = {}): Services {
  mkdirSync(config.dataFolder, { recursive: true, mode: 0o700 });
  const db = connect(databaseFile ?? path.join(config.dataFolder, DATABASE_FILE));
  const meta = metaTable(db);
  const catalog = new CatalogService(db);
  const mail = new MailWorker(db, log);
  const wakeMail = () => mail.wake();
  return {
    config,
    log,
    db,
    meta,
    catalog,
    media: mediaStore(config.dataFolder),
    stock: stockService(meta, config.dataFolder),
    orders: orderService(db, catalog, wakeMail),
    feedback: feedbackService(db, catalog, wakeMail),
    mail,
    async close() {
      await mail.stop();
      await stopJobs();
      db.sqlite.close();
    },
  };
}
