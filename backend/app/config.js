import { randomBytes } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';
import { SetupError } from './errors.js';
import { REGIONS } from './services/common/regions.js';
import { DEFAULT_THRESHOLDS } from './services/media/photoVerdict.js';

const ROOT = path.resolve(import.meta.dirname, '../..');

const whole = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const score = z.coerce
  .number({ error: 'must be a number from 0 to 1' })
  .refine((value) => value >= 0 && value <= 1, 'must be a number from 0 to 1');
const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address like ${example}` }).optional();
const webAddress = address(/^https?$/, 'https://example.org');
const oneOf = (values) => z.enum(values, { error: `must be one of ${values.join(', ')}` });
const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);

const settings = z.object({
  NODE_ENV: z.string().toLowerCase().optional(),
  PORT: whole(0, 65535).default(3000),
  METRICS_PORT: whole(1, 65535).optional(),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress,
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine(
      (list) => list.every((item) => proxyAddress.safeParse(item).success),
      'must list the addresses of your proxies, like 127.0.0.1 or 10.0.0.0/8',
    )
    .optional(),
  CORS_ORIGIN: webAddress,
  LOG_LEVEL: oneOf(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SERVER_SECRET: z.string().min(16, 'must be at least 16 characters long').optional(),
  DATA_DIR: z.string().default('./data'),
  WEB_DIR: z.string().default(path.join(ROOT, 'mobile/dist/web')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/name')
    // The driver also takes a user with no host, for a Unix socket.
    .refine(
      (url) => URL.canParse(url.replace('@/', '@host/')),
      'cannot be read; percent-encode any # / or ? in its password',
    )
    .optional(),
  BUCKET_URL: webAddress,
  BUCKET_ACCESS_KEY: z.string().optional(),
  BUCKET_SECRET_KEY: z.string().optional(),
  BUCKET_REGION: z.string().default('us-east-1'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must be an email address').default('no-reply@localhost'),
  REGION: z
    .string()
    .toUpperCase()
    .pipe(oneOf(Object.keys(REGIONS)))
    .default('US'),
  IDEAS_URL: webAddress,
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  PUSH_GATEWAY: z.string().optional(),
  EXPO_PUBLIC_SENTRY_DSN: webAddress,
  CHECKER_WORKERS: whole(1, 64).default(1),
  PHOTO_REJECT_SCORE: score.default(DEFAULT_THRESHOLDS.reject),
  PHOTO_HOLD_SCORE: score.default(DEFAULT_THRESHOLDS.hold),
  PHOTO_SUGGESTIVE_SCORE: score.default(DEFAULT_THRESHOLDS.suggestive),
  PHOTO_HOLD_AGE: whole(0, 120).default(DEFAULT_THRESHOLDS.age),
  PHOTO_SAME_DISTANCE: whole(0, 256).default(DEFAULT_THRESHOLDS.same),
  PHOTO_CLOSE_DISTANCE: whole(0, 256).default(DEFAULT_THRESHOLDS.close),
});

export const isLocalSender = (from) => /[@.]localhost>?$/i.test(from);

function parseSettings(env) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);

  const need = (names, when) => {
    const missing = names.filter((name) => !data[name]);
    if (missing.length)
      throw new SetupError(
        `Set ${missing.join(' and ')}: the server cannot run ${when} otherwise.`,
      );
  };
  if (data.NODE_ENV === 'production') need(['SMTP_URL', 'SERVER_SECRET'], 'in production');
  if (data.NODE_ENV === 'production' && isLocalSender(data.MAIL_FROM))
    throw new SetupError(
      'Set MAIL_FROM to an address at your own domain: mail servers refuse mail from localhost.',
    );
  if (data.BUCKET_URL) need(['BUCKET_ACCESS_KEY', 'BUCKET_SECRET_KEY'], 'with BUCKET_URL');
  return data;
}

/** Linked into place whole, so that nodes that start together agree on one secret. */
function keptSecret(file) {
  if (!existsSync(file)) {
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (error.code !== 'EEXIST') throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8').trim();
}

/** Where things are in a data folder. A backup is laid out in the same way. */
export function dataPaths(folder) {
  const dataDir = path.resolve(folder);
  return {
    dataDir,
    sqliteFile: path.join(dataDir, 'app.sqlite'),
    mediaDir: path.join(dataDir, 'media'),
    secretFile: path.join(dataDir, 'secret'),
  };
}

function prepareDataDir({ dataDir, secretFile }, secret) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return secret ?? keptSecret(secretFile);
  } catch (error) {
    throw new SetupError(
      `DATA_DIR (${dataDir}) must be a folder that the server can write to (${error.code}).`,
    );
  }
}

function envFileText() {
  let text;
  try {
    text = readFileSync('.env', 'utf8');
  } catch (error) {
    if (error.code === 'ENOENT') return '';
    throw new SetupError(`.env must be a file that this user can read (${error.code}).`);
  }
  if (text.includes('\0')) throw new SetupError('.env must be saved as UTF-8, not UTF-16.');
  return text;
}

/** The environment, filled in from `.env` in the working folder. */
export function environment() {
  // Node 20's own reader loses the setting that follows a line of spaces or an indented comment.
  dotenv.populate(process.env, dotenv.parse(envFileText()));
  return process.env;
}

/** Checks the settings, and makes the data folder and its secret where they are missing. */
export function readConfig(env) {
  const given = parseSettings(env);
  const paths = dataPaths(given.DATA_DIR);
  return {
    production: given.NODE_ENV === 'production',
    port: given.PORT,
    metricsPort: given.METRICS_PORT,
    host: given.HOST,
    publicUrl: given.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: given.TRUST_PROXY ?? false,
    corsOrigin: given.CORS_ORIGIN && new URL(given.CORS_ORIGIN).origin,
    logLevel: given.LOG_LEVEL,
    secret: prepareDataDir(paths, given.SERVER_SECRET),
    ...paths,
    webDir: path.resolve(given.WEB_DIR),
    siteDir: path.join(ROOT, 'website/public'),
    databaseUrl: given.DATABASE_URL,
    bucket: given.BUCKET_URL && {
      url: given.BUCKET_URL,
      accessKey: given.BUCKET_ACCESS_KEY,
      secretKey: given.BUCKET_SECRET_KEY,
      region: given.BUCKET_REGION,
    },
    smtp: given.SMTP_URL && { url: given.SMTP_URL, from: given.MAIL_FROM },
    mailFrom: given.MAIL_FROM,
    region: given.REGION,
    ideasUrl: given.IDEAS_URL,
    operator: { name: given.OPERATOR_NAME ?? null, contact: given.OPERATOR_CONTACT ?? null },
    pushGateway: given.PUSH_GATEWAY && path.resolve(given.PUSH_GATEWAY),
    crashOrigin: given.EXPO_PUBLIC_SENTRY_DSN && new URL(given.EXPO_PUBLIC_SENTRY_DSN).origin,
    checkerWorkers: given.CHECKER_WORKERS,
    thresholds: {
      reject: given.PHOTO_REJECT_SCORE,
      hold: given.PHOTO_HOLD_SCORE,
      suggestive: given.PHOTO_SUGGESTIVE_SCORE,
      age: given.PHOTO_HOLD_AGE,
      same: given.PHOTO_SAME_DISTANCE,
      close: given.PHOTO_CLOSE_DISTANCE,
    },
  };
}
