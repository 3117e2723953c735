import { isEmail, LANGUAGES, z, type Language } from '@doors/domain';
import path from 'node:path';
import querystring from 'node:querystring';
import * as formats from './config-formats';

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
  /** How many proxies are in front. `local` is one, if it is on this machine. */
  trustProxy: number | 'local';
  rateLimitPerMinute: number;
  sampleModels: number;
  sampleLanguage: Language;
  /** The phone apps that the shop's links may open. */
  appleAppId: string | null;
  androidApp: { packageName: string; fingerprints: string[] } | null;
}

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
  const isSet = (name: string) => Boolean(env[name]?.trim());
  function setting<T>(name: string, schema: z.ZodType<T>, expected: string): T | undefined {
    if (!isSet(name)) return undefined;
    const parsed = schema.safeParse(env[name]);
    if (!parsed.success) faults.push(`${name} must be ${expected}.`);
    return parsed.data;
  }

  const language = (name: string) =>
    setting(name, formats.word.pipe(z.enum(LANGUAGES)), LANGUAGES.join(' or ')) ?? 'en';

  const port = setting('PORT', formats.count(65_535), 'a whole number from 0 to 65535') ?? 3000;
  const host = setting('HOST', formats.hostName, 'a host name or an IP address, with no port') ?? '127.0.0.1';
  const url = setting(
    'SMTP_URL',
    formats.smtpUrl,
    'a URL such as smtps://user:password@mail.example.com:465. In the password, write / as %2F and ? as %3F',
  );
  const staff = setting('STAFF_EMAIL', formats.addresses, 'an e-mail address, or several with commas between them');
  const packageName = setting('ANDROID_PACKAGE', formats.androidPackage, 'a package name such as com.example.doors');
  const fingerprints = setting('ANDROID_CERT_SHA256', formats.fingerprints, 'one or more SHA-256 fingerprints');
  if (isSet('ANDROID_PACKAGE') !== isSet('ANDROID_CERT_SHA256')) {
    faults.push('ANDROID_PACKAGE and ANDROID_CERT_SHA256 must be set together.');
  }
  const config: ServerConfig = {
    port,
    host,
    dataFolder: path.resolve(env.DATA_DIR?.trim() || 'data'),
    publicUrl:
      setting('PUBLIC_URL', formats.siteUrl, 'an address with no path, such as https://doors.example.com') ??
      localAddress(host, port),
    adminPassword: env.ADMIN_PASSWORD || null,
    smtp: url && staff ? { url, staff, sender: senderOf(url, staff) } : null,
    mailLanguage: language('MAIL_LANGUAGE'),
    trustProxy:
      setting('TRUST_PROXY', formats.proxies, 'the number of proxies in front of the server, such as 1') ?? 'local',
    rateLimitPerMinute: setting('RATE_LIMIT_PER_MINUTE', formats.count(1e9), 'a whole number, or 0 for no limit') ?? 60,
    sampleModels: setting('SAMPLE_MODELS', formats.count(20_000), 'a whole number from 0 to 20000') ?? 120,
    sampleLanguage: language('SAMPLE_LANGUAGE'),
    appleAppId:
      setting('APPLE_APP_ID', formats.appleAppId, 'a team id and a bundle id, such as AB12CD34EF.com.example.doors') ??
      null,
    androidApp: packageName && fingerprints ? { packageName, fingerprints } : null,
  };
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return config;
}
