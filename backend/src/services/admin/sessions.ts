import jwt from 'jsonwebtoken';
import { createSecretKey, randomUUID } from 'node:crypto';
import { readStaff, writeStaff, type StaffRecord } from '../../db/admin/staff-record';
import type { Services } from '../index';
import { matchesHash } from './password';

export const SESSION_MS = 12 * 3_600_000;

export type StaffSessions = ReturnType<typeof staffSessions>;

const keyOf = (staff: StaffRecord) => createSecretKey(staff.secret, 'hex');

function sessionIdOf(token: string, staff: StaffRecord | null): string | undefined {
  try {
    const id = staff && (jwt.verify(token, keyOf(staff), { algorithms: ['HS256'] }) as jwt.JwtPayload).jti;
    return id && !staff.ended[id] ? id : undefined;
  } catch {
    return undefined;
  }
}

export function staffSessions({ meta, db }: Services) {
  return {
    /** A token for the right password. Its secret is read with the hash, so a reset during the comparison voids it too. */
    async open(password: string): Promise<string | null> {
      const staff = readStaff(meta);
      if (!staff || !(await matchesHash(password, staff.passwordHash))) return null;
      return jwt.sign({}, keyOf(staff), { jwtid: randomUUID(), expiresIn: SESSION_MS / 1000 });
    },

    isOpen: (token: string) => sessionIdOf(token, readStaff(meta)) !== undefined,

    /** In one transaction, so that it cannot write an old password back over a reset. */
    end: (token: string) =>
      db.commit(() => {
        const staff = readStaff(meta);
        const id = sessionIdOf(token, staff);
        if (!staff || !id) return;
        const stillValid = Object.entries(staff.ended).filter(([, until]) => until > Date.now());
        writeStaff(meta, { ...staff, ended: { ...Object.fromEntries(stillValid), [id]: Date.now() + SESSION_MS } });
      }),
  };
}
