import type { ListName } from './catalog/catalog';
import type { InventedPart } from './invented-content';

export interface StaffOverview {
  smtpConfigured: boolean;
  unsentMail: number;
  newOrders: number;
  /** Messages that nobody has marked as handled. */
  newFeedback: { total: number; complaints: number };
  /** How many records removing the samples would take. */
  sampleRecords: number;
  /** Invented content that shoppers can see, and that removing the samples would leave. */
  invented: { list: ListName; id: string; name: string; parts: InventedPart[] }[];
  collections: string[];
  /** Patents in force that `expiresSoon` flags. */
  expiringPatents: { systemId: string; systemName: string; number: string; expiresOn: string }[];
}
