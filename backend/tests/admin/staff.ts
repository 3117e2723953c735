import sharp from 'sharp';
import request from 'supertest';
import { readStaff, writeStaff, type StaffRecord } from '../../src/db/admin/staff-record';
import { ensurePassword } from '../../src/services/admin/password';
import { startStandIn, type StandInOptions } from '../support/stand-in';

export const PASSWORD = 'password-for-tests';

export type Method = 'get' | 'post' | 'put' | 'delete';
export type Staff = Awaited<ReturnType<typeof startStaff>>;

export const plainPicture = (width = 40, height = 100, background = '#8a5a2b') =>
  sharp({ create: { width, height, channels: 4, background } });

/** bcrypt is slow by design, so only a file's first server hashes and checks the password. Later ones get its outcome. */
let signedIn: { record: StaffRecord; cookie: string } | undefined;

/** A server over the small catalog, and a signed-in client of its admin API. */
export async function startStaff(options: StandInOptions = {}) {
  const shop = await startStandIn({ ...options, env: { ADMIN_PASSWORD: PASSWORD, ...options.env } });
  const stranger = (method: Method, path: string) => request(shop.url)[method](`/admin/api/${path}`);
  const signIn = (password = PASSWORD) => stranger('post', 'session').send({ password });
  if (signedIn) writeStaff(shop.services.meta, signedIn.record);
  else {
    await ensurePassword(shop.services);
    const reply = await signIn().expect(200);
    signedIn = { record: readStaff(shop.services.meta)!, cookie: reply.get('Set-Cookie')![0].split(';')[0] };
  }
  const { cookie } = signedIn;
  const call = (method: Method, path: string) => stranger(method, path).set('Cookie', cookie);
  const read = async (path: string) => (await call('get', path).expect(200)).body;
  return {
    ...shop,
    stranger,
    signIn,
    call,
    read,
    /** Saves the stored record with some fields changed. */
    edit: async (path: string, change: object) => call('put', path).send({ ...(await read(path)), ...change }),
    upload: (bytes: Buffer, purpose = 'picture', filename = 'file') =>
      call('post', `uploads?purpose=${purpose}`).attach('file', bytes, { filename }),
    shopper: () => request(shop.url),
  };
}

/** Gives each test of a file a server of its own. */
export function staffForEachTest(options?: StandInOptions): Staff {
  const staff = {} as Staff;
  beforeEach(async () => void Object.assign(staff, await startStaff(options)));
  afterEach(() => staff.close());
  return staff;
}
