import { z } from 'zod';

export interface BackendConfig {
  smtpUrl: string;
  senderAddress: string;
  recipientAddress: string;
  port: number;
  /** The number of reverse proxies in front of the server that append to X-Forwarded-For. */
  trustedProxyCount: number;
}

export const DEFAULT_PORT = 8787;

const emailAddressSchema = z.email('must be set to one e-mail address');

const environmentSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be set to an smtp:// or smtps:// URL',
  }),
  FEEDBACK_FROM: emailAddressSchema,
  FEEDBACK_TO: emailAddressSchema,
  PORT: z.coerce
    .number('must be an integer from 1 to 65535')
    .int()
    .min(1)
    .max(65_535)
    .default(DEFAULT_PORT),
  TRUSTED_PROXY_COUNT: z.coerce.number('must be a non-negative integer').int().min(0).default(0),
});

/** Throws an error that names each invalid variable but no value: SMTP_URL holds a password. */
export function parseBackendConfig(environment: Record<string, string | undefined>): BackendConfig {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const lines = error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
    throw new Error(['Invalid environment (see .env.example):', ...lines].join('\n'));
  }
  return {
    smtpUrl: data.SMTP_URL,
    senderAddress: data.FEEDBACK_FROM,
    recipientAddress: data.FEEDBACK_TO,
    port: data.PORT,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
  };
}
