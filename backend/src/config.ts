import { isEmail, LANGUAGES, z, type Language } from '@doors/domain';
import path from 'node:path';
import querystring from 'node:querystring';

export interface ServerConfig {
  port: number;
  host: string;
  dataFolder: string;
  /** With no slash at the end. */
  publicUrl: string;
  adminPassword: string | null;
  /** Null unless both SMTP_URL and STAFF_EMAIL are set. */
  smtp: { url: string; staff: string[]; sender: string } | null;
  mailLanguage: Language;
  trustProxy: number;
  rateLimitPerMinute: number;
  sampleModels: number;
  sampleLanguage: Language;
}

const count = (max: number) => z.string().trim().regex(/^\d+$/).transform(Number).pipe(z.int().max(max));

const urlWith = (protocol: RegExp) =>
  z
    .string()
    .trim()
    .refine((text) => URL.canParse(text) && protocol.test(new URL(text).protocol) && new URL(text).hostname !== '');

const siteUrl = urlWith(/^https?:$/)
  .pipe(z.string().refine((text) => new URL(text).href === `${new URL(text).origin}/`))
  .transform((text) => new URL(text).origin);

const addresses = z
  .string()
  .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
  .refine((list) => list.length > 0 && list.every(isEmail));

const word = z.string().trim().toLowerCase();
const proxies = z.union([count(20), word.pipe(z.enum(['off', 'false'])).transform(() => 0)]);

/** Most mail servers send only from the account's own address. A relay that has none gets the first staff address. */
const senderOf = (smtpUrl: string, staff: string[]) =>
  [querystring.unescape(new URL(smtpUrl).username), ...staff].find(isEmail) ?? '';

/** Where a browser on this machine finds a server that listens on `host`. */
export function localAddress(host: string, port: number): string {
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

/** Reads the settings, or throws one error that names every bad one. Values are left out, since some are secrets. */
export function readConfig(env: Record<string, string | undefined>): ServerConfig {
  const faults: string[] = [];
  function setting<T>(name: string, schema: z.ZodType<T>, expected: string): T | undefined {
    if (!env[name]?.trim()) return undefined;
    const parsed = schema.safeParse(env[name]);
    if (!parsed.success) faults.push(`${name} must be ${expected}.`);
    return parsed.data;
  }

  const language = (name: string) => setting(name, word.pipe(z.enum(LANGUAGES)), LANGUAGES.join(' or ')) ?? 'en';

  const port = setting('PORT', count(65_535), 'a whole number from 0 to 65535') ?? 3000;
  const host =
    setting(
      'HOST',
      word.regex(/^([\w.-]+|[\da-f.]*:[\da-f.]*:[\da-f:.]*)$/),
      'a host name or an IP address, with no port',
    ) ?? '127.0.0.1';
  const url = setting('SMTP_URL', urlWith(/^smtps?:$/), 'a URL such as smtps://user:password@mail.example.com:465');
  const staff = setting('STAFF_EMAIL', addresses, 'an e-mail address, or several with commas between them');
  const config: ServerConfig = {
    port,
    host,
    dataFolder: path.resolve(env.DATA_DIR?.trim() || 'data'),
    publicUrl:
      setting('PUBLIC_URL', siteUrl, 'an address with no path, such as https://doors.example.com') ??
      localAddress(host, port),
    adminPassword: env.ADMIN_PASSWORD || null,
    smtp: url && staff ? { url, staff, sender: senderOf(url, staff) } : null,
    mailLanguage: language('MAIL_LANGUAGE'),
    trustProxy: setting('TRUST_PROXY', proxies, 'the number of proxies in front of the server, such as 1') ?? 0,
    rateLimitPerMinute: setting('RATE_LIMIT_PER_MINUTE', count(1e9), 'a whole number, or 0 for no limit') ?? 60,
    sampleModels: setting('SAMPLE_MODELS', count(20_000), 'a whole number from 0 to 20000') ?? 120,
    sampleLanguage: language('SAMPLE_LANGUAGE'),
  };
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return config;
}
