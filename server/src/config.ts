import { z } from 'zod';
import { StartupError } from './startup-error.js';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const positiveIntegerSchema = z.coerce.number().int().positive();

export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  MEDIA_DIRECTORY: z.string(),
  MODEL_BASE_URL: httpUrlSchema,
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().optional(),
  AUDIO_MODEL_NAME: z.string().optional(),
  MODEL_TIMEOUT_MS: positiveIntegerSchema.max(600_000).default(40_000),
  APP_LINK_URL: z.string().default('wearline://'),
  /** The number of reverse proxies in front of the server, or their addresses. */
  TRUST_PROXY: z
    .union(
      [z.coerce.number().int().min(0), z.string().regex(/[.:]|loopback|linklocal|uniquelocal/)],
      {
        error: 'Expected a proxy count or a comma-separated list of proxy addresses',
      },
    )
    .default(0),
  ANALYSIS_CONCURRENCY: positiveIntegerSchema.default(24),
  GUIDE_CONCURRENCY: positiveIntegerSchema.default(16),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  /** Requests to /auth per client address in 15 minutes. */
  AUTH_REQUEST_LIMIT: positiveIntegerSchema.default(300),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const productionConfigSchema = configSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
});

export const databaseConfigSchema = configSchema.pick({ DATABASE_URL: true });

export type Config = z.infer<typeof configSchema>;

/** Treats a blank variable as unset. The error names each bad variable, never its value. */
export function parseConfig<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} is invalid (${issue.message})` : `${name} is not set`;
  });
  throw new StartupError(`${problems.join('; ')}. See server/.env.example.`);
}
