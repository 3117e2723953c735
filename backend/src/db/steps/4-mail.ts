export const mail = `
  ALTER TABLE mail ADD COLUMN revision INTEGER;
  ALTER TABLE mail ADD COLUMN delivered_to TEXT NOT NULL DEFAULT '[]';
  DROP INDEX mail_unsent;
  CREATE INDEX mail_unsent ON mail (next_attempt_at) WHERE state != 'sent';
  `;
