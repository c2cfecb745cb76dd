import { join, resolve } from 'node:path';
import { z } from 'zod';

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  SETUP_CODE: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  RATE_LIMIT: z.coerce.number().int().positive().default(6000),
  TRUST_PROXY: z.string().optional(),
  BACKUP_DIR: z.string().optional(),
});

// The endpoint has no default, so that files never go to a service that the company did not name.
const s3Environment = z.object({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

/** A reason not to start, written for the operator. The command prints it without a stack. */
export class StartError extends Error {}

function checked(schema, env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = schema.safeParse(given);
  if (error) throw new StartError(`Check these settings:\n${z.prettifyError(error)}`);
  return data;
}

function readS3(env) {
  const data = checked(s3Environment, env);
  return {
    bucket: data.S3_BUCKET,
    endpoint: data.S3_ENDPOINT,
    region: data.S3_REGION,
    credentials: { accessKeyId: data.S3_ACCESS_KEY_ID, secretAccessKey: data.S3_SECRET_ACCESS_KEY },
  };
}

export function readSettings(env) {
  const data = checked(environment, env);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    backupDir: resolve(data.BACKUP_DIR ?? join(data.DATA_DIR, 'backups')),
    databaseUrl: data.DATABASE_URL,
    s3: env.S3_BUCKET || env.S3_ENDPOINT ? readS3(env) : undefined,
    setupCode: data.SETUP_CODE,
    logLevel: data.LOG_LEVEL,
    rateLimit: data.RATE_LIMIT,
    trustProxy: data.TRUST_PROXY ?? false,
  };
}
