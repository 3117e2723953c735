export interface StaffOverview {
  smtpConfigured: boolean;
  unsentMail: number;
  newOrders: number;
  sampleRecords: number;
  collections: string[];
  /** Patents in force that `expiresSoon` flags. */
  expiringPatents: { systemId: string; systemName: string; number: string; expiresOn: string }[];
}
