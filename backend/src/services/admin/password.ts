import bcrypt from 'bcryptjs';
import { createHash, randomBytes } from 'node:crypto';
import { readStaff, writeStaff } from '../../db/admin/staff-record';
import type { Services } from '../index';

const BCRYPT_COST = 10;
const SHORTEST_PASSWORD = 8;

/** bcrypt reads only 72 bytes, which is 36 Cyrillic letters, so it gets a digest of the whole password. */
const digestOf = (password: string) => createHash('sha256').update(password.trim().normalize('NFC')).digest('base64');

const hashOf = (password: string) => bcrypt.hash(digestOf(password), BCRYPT_COST);

export const matchesHash = async (password: string, hash: string | null | undefined) =>
  Boolean(hash && (await bcrypt.compare(digestOf(password), hash)));

const generatePassword = () => randomBytes(12).toString('hex');

const isShort = (password: string) => password.trim().length < SHORTEST_PASSWORD;

function setPassword({ meta }: Services, passwordHash: string, settingHash: string | null): void {
  writeStaff(meta, { version: 1, passwordHash, settingHash, secret: randomBytes(32).toString('hex'), ended: {} });
}

async function applySetting(services: Services, setting: string): Promise<void> {
  const { meta, log } = services;
  const staff = readStaff(meta);
  if (isShort(setting)) log(`ADMIN_PASSWORD has fewer than ${SHORTEST_PASSWORD} characters. Choose a longer one.`);
  if (staff && (await matchesHash(setting, staff.passwordHash))) {
    if (staff.settingHash !== staff.passwordHash) writeStaff(meta, { ...staff, settingHash: staff.passwordHash });
  } else if (await matchesHash(setting, staff?.settingHash)) {
    log('ADMIN_PASSWORD is not in use: reset-password has replaced it. Remove the setting, or change it to use it.');
  } else {
    const hash = await hashOf(setting);
    setPassword(services, hash, hash);
  }
}

/**
 * Called at each start, before the server takes requests. Of ADMIN_PASSWORD and `reset-password`, the later change
 * wins, so a restart never brings back a password that was reset because it had leaked.
 */
export async function ensurePassword(services: Services): Promise<void> {
  const { config, meta, log } = services;
  if (config.adminPassword?.trim()) return applySetting(services, config.adminPassword);
  if (readStaff(meta)) return;
  const password = generatePassword();
  setPassword(services, await hashOf(password), null);
  log(`The admin password is ${password}\nIt is shown only this once. The reset-password command sets another.`);
}

/** Called by `door-catalog reset-password [password]`, perhaps while the server runs in another process. */
export async function resetPassword(services: Services, chosen?: string): Promise<void> {
  const { config, meta, log } = services;
  if (chosen !== undefined && isShort(chosen)) {
    throw new Error(`A password needs at least ${SHORTEST_PASSWORD} characters. Nothing was changed.`);
  }
  const password = chosen ?? generatePassword();
  const settingHash = config.adminPassword ? await hashOf(config.adminPassword) : readStaff(meta)?.settingHash;
  setPassword(services, await hashOf(password), settingHash ?? null);
  log(chosen === undefined ? `The admin password is ${password}` : 'The admin password has been changed.');
  log('Everyone has been signed out.');
  if (config.adminPassword) log('It replaces ADMIN_PASSWORD until that setting is changed.');
}
