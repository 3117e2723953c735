import { foldText } from '@doors/domain';
import type { Database } from 'better-sqlite3';

// The defaults are written out, since a released step must do the same whatever becomes of the domain's schemas.
const CHOICE = { room: '', opening: null, hinges: null, swing: null, leaves: 1, fittingIds: [] };
const LOOK = { handleUrl: null, handleAt: null, leaves: 1, mirrored: false };
const FORM = { storeId: null, storeName: null, cityName: null, language: null };

interface OldItem {
  door: { choice: object; look: object } | null;
}

interface OldFeedback {
  attachment: { door: { choice: object } | null } | null;
  doorItem: OldItem | null;
}

const withChoice = <Door extends { choice: object }>(door: Door) => ({
  ...door,
  choice: { ...door.choice, ...CHOICE },
});

const upgradeItem = ({ door, ...item }: OldItem) => ({
  ...item,
  article: null,
  door: door && { ...withChoice(door), collection: '', fittings: [], look: { ...door.look, ...LOOK } },
});

const upgradeFeedback = ({ attachment, doorItem, ...feedback }: OldFeedback) => ({
  ...feedback,
  attachment: attachment && { ...attachment, door: attachment.door && withChoice(attachment.door) },
  doorItem: doorItem && upgradeItem(doorItem),
});

export function orders(sqlite: Database): void {
  const define = <Old>(name: string, upgrade: (stored: Old) => unknown) =>
    sqlite.function(name, (json: string) => JSON.stringify(upgrade(JSON.parse(json) as Old)));
  define('upgrade_form', (form: object) => ({ ...form, ...FORM }));
  define('upgrade_lines', (lines: OldItem[]) => lines.map(upgradeItem));
  define('upgrade_feedback', upgradeFeedback);
  sqlite.function('fold_text', foldText);

  sqlite.exec(`
    ALTER TABLE orders ADD COLUMN corrected_form TEXT;
    ALTER TABLE orders ADD COLUMN note TEXT NOT NULL DEFAULT '';
    ALTER TABLE orders ADD COLUMN revisions TEXT NOT NULL DEFAULT '[]';
    UPDATE orders SET
      form = upgrade_form(form),
      lines = upgrade_lines(lines),
      search_text = search_text || char(10) || fold_text(coalesce(form ->> 'email', ''));

    ALTER TABLE feedback ADD COLUMN handled_at TEXT;
    UPDATE feedback SET body = upgrade_feedback(body);
    CREATE INDEX feedback_unhandled ON feedback (topic) WHERE handled_at IS NULL;
  `);
}
