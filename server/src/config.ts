import { existsSync } from 'node:fs';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export const commaListSchema = z
  .string()
  .transform(text => text.split(',').map(item => item.trim()));

const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .overwrite(url => url.replace(/\/+$/, '')),
  TRUSTED_PROXIES: commaListSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges',
        ),
      ),
    )
    .default([]),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  RUN_WORKERS: z.stringbool().default(true),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SIGN_IN_CODE_SECRET: z.string().min(32),
  SIGN_IN_REQUESTS_PER_IP: z.coerce.number().int().positive().default(20),
});

export type Config = z.infer<typeof configSchema>;

/** `NAME=` in a .env file means that the variable is not set. */
export function omitEmptyVariables(env: Environment): Environment {
  return Object.fromEntries(Object.entries(env).filter(([, value]) => value));
}

/** Throws an error that names each missing or invalid variable, but never its value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
): z.infer<Schema> {
  const definedVariables = omitEmptyVariables(env);
  const result = schema.safeParse(definedVariables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in definedVariables
      ? `${name}: ${message}`
      : `${name} is not set`;
  });
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}

/** Adds the variables of the repository's `.env` file, unless they are already set. */
export function readEnvironment(): Environment {
  // This module and its bundle in server/dist are equally deep.
  const envFilePath = `${import.meta.dirname}/../../.env`;
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  return process.env;
}

export function loadConfig(env: Environment): Config {
  return parseEnvironment(configSchema, env);
}
