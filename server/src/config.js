import semver from 'semver';
import * as z from 'zod';

const requiredText = z.string({ error: 'is required' });

const createUrlSchema = (protocol, example) =>
  requiredText.pipe(z.url({ protocol, error: `must be a URL such as ${example}` }));

const createIntegerSchema = (min, max) => {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const splitList = (text) => text.trim().split(/[\s,]+/);

const fingerprintListSchema = z
  .string()
  .toUpperCase()
  .transform(splitList)
  .refine(
    (fingerprints) => fingerprints.every((text) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(text)),
    'must list SHA-256 fingerprints, each as 32 hexadecimal pairs joined by colons',
  );

// Each group configures one optional service, and is set entirely or not at all.
const VARIABLE_GROUPS = [
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  ['ANDROID_PACKAGE_NAME', 'ANDROID_CERTIFICATE_FINGERPRINTS'],
];

const checkVariableGroups = (env, refinementContext) => {
  for (const group of VARIABLE_GROUPS) {
    const presentName = group.find((name) => env[name]);
    for (const name of presentName ? group.filter((candidate) => !env[candidate]) : []) {
      refinementContext.addIssue({ path: [name], message: `is required with ${presentName}` });
    }
  }
};

const checkMediaStorage = (env, refinementContext) => {
  if (env.MEDIA_DIRECTORY || env.S3_ENDPOINT) return;
  refinementContext.addIssue({
    path: ['MEDIA_DIRECTORY'],
    message: 'is required without S3_ENDPOINT',
  });
};

const environmentSchema = z
  .looseObject({
    DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: createIntegerSchema(2, 200).default(10),
    DATABASE_TIMEOUT_MS: createIntegerSchema(100, 600_000).default(5000),
    PORT: createIntegerSchema(0, 65_535),
    PUBLIC_URL: createUrlSchema(/^https?$/, 'https://guzhi.example'),
    AUTH_SECRET: requiredText.min(32, 'must have at least 32 characters'),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example'),
    MAIL_FROM: requiredText.includes('@', 'must contain an e-mail address'),
    SUPPORT_EMAIL: requiredText.regex(/^[^\s@]+@[^\s@]+$/, 'must be an e-mail address'),
    S3_ENDPOINT: createUrlSchema(/^https?$/, 'https://s3.example').optional(),
    S3_BUCKET: requiredText.regex(/^[\w.-]{3,}$/, 'must be a bucket name').optional(),
    S3_REGION: z.string().default('us-east-1'),
    APP_STORE_URL: createUrlSchema(/^https$/, 'https://apps.apple.com/app/id1').optional(),
    PLAY_STORE_URL: createUrlSchema(/^https$/, 'https://play.google.com/store/apps').optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.optional(),
    MIN_APP_VERSION: z.string().refine(semver.valid, 'must be a version such as 1.2.0').optional(),
    TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
    JOB_CONCURRENCY: createIntegerSchema(0, 50).default(4),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .superRefine(checkVariableGroups)
  .superRefine(checkMediaStorage);

const parseEnvironment = (schema, env) => {
  const presentEntries = Object.entries(env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(presentEntries));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path} ${message}`).join('\n'));
};

/** For the commands that need only the database. */
export const readDatabaseUrl = (env) =>
  parseEnvironment(z.object({ DATABASE_URL: environmentSchema.shape.DATABASE_URL }), env)
    .DATABASE_URL;

/** Throws an error that names each missing or invalid variable. */
export const readConfig = (rawEnv) => {
  const env = parseEnvironment(environmentSchema, rawEnv);
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    databaseTimeoutMs: env.DATABASE_TIMEOUT_MS,
    host: env.LISTEN_ADDRESS,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL.replace(/\/+$/, ''),
    authSecret: env.AUTH_SECRET,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    supportEmail: env.SUPPORT_EMAIL,
    mediaDirectory: env.MEDIA_DIRECTORY,
    s3: env.S3_ENDPOINT && {
      endpoint: env.S3_ENDPOINT.replace(/\/+$/, ''),
      bucket: env.S3_BUCKET,
      region: env.S3_REGION,
      accessKeyId: env.S3_ACCESS_KEY_ID,
      secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    },
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    jobConcurrency: env.JOB_CONCURRENCY,
    logLevel: env.LOG_LEVEL,
    minAppVersion: env.MIN_APP_VERSION,
    appStoreUrl: env.APP_STORE_URL,
    playStoreUrl: env.PLAY_STORE_URL,
    android: env.ANDROID_PACKAGE_NAME && {
      packageName: env.ANDROID_PACKAGE_NAME,
      certificateFingerprints: env.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    apple: env.APPLE_CLIENT_ID && {
      clientId: env.APPLE_CLIENT_ID,
      teamId: env.APPLE_TEAM_ID,
      keyId: env.APPLE_KEY_ID,
      privateKey: env.APPLE_PRIVATE_KEY.replaceAll('\\n', '\n'),
    },
    google: env.GOOGLE_CLIENT_IDS && { clientIds: splitList(env.GOOGLE_CLIENT_IDS) },
  };
};
