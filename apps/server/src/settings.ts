import { resolve } from 'node:path';
import { z } from 'zod';
import { MB, SERVER_LIMITS } from './limits';

const list = (entry: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(entry))
    .default([]);

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const origin = z.string().refine((text) => URL.parse(text)?.origin === text);

/** Each description completes the sentence "NAME must be …". */
const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('set to a PostgreSQL address, such as postgresql://user:password@localhost/downstage'),
  MEDIA_DIR: z.string().default('.data/media'),
  HOST: z.string().default('localhost'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port number'),
  TRUST_PROXY: list(proxy).describe('a list of IP addresses or ranges, such as loopback or 10.0.0.0/8'),
  CORS_ORIGINS: list(origin).describe('a list of origins, such as https://songs.example.com'),
  ACCOUNT_STORAGE_MB: z.coerce
    .number()
    .int()
    .min(1)
    .default(SERVER_LIMITS.accountFileBytes / MB)
    .describe('a whole number of megabytes'),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('info, warn, error or silent'),
});

/** Throws one line for each setting that is wrong, without its value, which may be a secret. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) {
    const wrong = Object.entries(environmentSchema.shape).filter(([name]) =>
      error.issues.some(({ path }) => path[0] === name),
    );
    throw new Error(wrong.map(([name, { description }]) => `${name} must be ${description}.`).join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    mediaDir: resolve(data.MEDIA_DIR),
    listen: { host: data.HOST, port: data.PORT },
    app: {
      trustedProxies: data.TRUST_PROXY,
      corsOrigins: data.CORS_ORIGINS,
      limits: { accountFileBytes: data.ACCOUNT_STORAGE_MB * MB },
      log: { level: data.LOG_LEVEL },
    },
  };
}

/** For `catch`: turns a failure at start into one sentence that names the setting to look at. */
export const blame = (sentence: string) => (cause: NodeJS.ErrnoException) => {
  throw new Error(`${sentence} (${cause.message || cause.code}).`, { cause });
};
