import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '../../src/config';
import { openServices, type Services } from '../../src/services';
import { ensurePassword, resetPassword } from '../../src/services/admin/password';
import { staffSessions } from '../../src/services/admin/sessions';

let folder: string;
let opened: Services[];
let printed: string[];

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'door-password-'));
  opened = [];
  printed = [];
});

afterEach(async () => {
  for (const services of opened) await services.close();
  rmSync(folder, { recursive: true });
});

/** A connection of its own to the one data folder, as another process has. */
function connectWith(setting?: string) {
  const config = readConfig({ DATA_DIR: folder, ADMIN_PASSWORD: setting });
  const services = openServices(config, { log: (line) => printed.push(line) });
  opened.push(services);
  return services;
}

async function startWith(setting?: string) {
  const services = connectWith(setting);
  await ensurePassword(services);
  const sessions = staffSessions(services);
  const accepts = (password: string) => sessions.open(password).then(Boolean, () => false);
  return { ...sessions, accepts, services };
}

const printedPasswords = () => printed.flatMap((line) => /password is (\w+)/.exec(line)?.[1] ?? []);

test('with no setting, a password is generated, printed once and stored only as a hash', async () => {
  await startWith();
  const server = await startWith();
  expect(printedPasswords()).toHaveLength(1);
  const [password] = printedPasswords();
  expect(await server.accepts(password)).toBe(true);
  for (const guess of ['', 'admin']) expect(await server.accepts(guess)).toBe(false);
  expect(server.services.db.sqlite.serialize().includes(password)).toBe(false);
});

test('ADMIN_PASSWORD is never printed, and a restart with it signs nobody out', async () => {
  const token = await (await startWith('first password')).open('first password');
  expect((await startWith('first password')).isOpen(token)).toBe(true);
  expect(printed).toEqual([]);
});

test('a changed ADMIN_PASSWORD replaces the old one and signs everyone out', async () => {
  const token = await (await startWith('first password')).open('first password');
  const server = await startWith('second password');
  expect([
    server.isOpen(token),
    await server.accepts('first password'),
    await server.accepts('second password'),
  ]).toEqual([false, false, true]);
});

test('a reset signs everyone out of a running server', async () => {
  const server = await startWith('first password');
  const token = await server.open('first password');
  await resetPassword(connectWith());
  expect([server.isOpen(token), await server.accepts('first password')]).toEqual([false, false]);
  expect(await server.accepts(printedPasswords()[0])).toBe(true);
});

test.each([undefined, 'leaked password'])(
  'a restart does not undo a reset run with ADMIN_PASSWORD=%s',
  async (setting) => {
    await startWith('leaked password');
    await resetPassword(connectWith(setting), 'reset password');
    const server = await startWith('leaked password');
    expect([await server.accepts('leaked password'), await server.accepts('reset password')]).toEqual([false, true]);
    expect(printed.at(-1)).toContain('ADMIN_PASSWORD is not in use');
    expect(await (await startWith('newer password')).accepts('newer password')).toBe(true);
  },
);

test('a short password is refused, and the old one stays', async () => {
  const server = await startWith('first password');
  await expect(resetPassword(connectWith(), 'short')).rejects.toThrow('at least 8 characters');
  expect(await server.accepts('first password')).toBe(true);
});

test('a password counts past its 72nd byte', async () => {
  const start = 'дверь'.repeat(10);
  const server = await startWith(`${start}1`);
  expect([await server.accepts(`${start}2`), await server.accepts(`${start}1`)]).toEqual([false, true]);
});
