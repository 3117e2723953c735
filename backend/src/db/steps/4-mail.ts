export const mail = `
  ALTER TABLE mail ADD COLUMN revision INTEGER;
  ALTER TABLE mail ADD COLUMN delivered_to TEXT NOT NULL DEFAULT '[]';
  `;
