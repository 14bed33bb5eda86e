import path from 'node:path';
import * as z from 'zod';

import { emailField } from '../contract/fields';

// This file and the bundle built from it are both one directory below the project root.
export const PROJECT_ROOT = path.resolve(__dirname, '..');

const requiredText = z.string('is required');

const httpUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform((url) => url.replace(/\/+$/, ''));

const commaSeparatedList = requiredText.transform((text) =>
  text
    .split(',')
    .map((entry) => entry.trim().toLowerCase())
    .filter(Boolean),
);

function createIntegerSetting(min: number, max: number): z.ZodCoercedNumber {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const settingsSchema = z.object({
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: httpUrl,
  GOOGLE_CLIENT_ID: requiredText,
  GOOGLE_CLIENT_SECRET: requiredText,
  SCHOOL_DOMAINS: commaSeparatedList.refine(
    (domains) => domains.length > 0 && domains.every((domain) => z.regexes.domain.test(domain)),
    'must be a comma-separated list of domain names',
  ),
  ADMIN_EMAILS: commaSeparatedList.refine(
    (emails) => emails.length > 0 && emails.every((email) => emailField.safeParse(email).success),
    'must be a comma-separated list of e-mail addresses',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSetting(0, 65_535).default(4000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address').optional(),
  TRUST_PROXY: z.union([createIntegerSetting(0, 10), z.stringbool(), z.string()]).default(false),
  WEB_APP_URL: httpUrl.optional(),
  NATIVE_RETURN_URL: z.url('must be a URL').default('upnod://auth-return'),
  WEB_DIRECTORY: z.string().default(path.join(PROJECT_ROOT, 'dist', 'web')),
  DATABASE_POOL_SIZE: createIntegerSetting(2, 200).default(10),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** Parses the environment, and throws one error that names every invalid setting. */
export function parseSettings(env: Record<string, string | undefined>): Settings {
  const nonEmptyEntries = Object.entries(env).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
  throw new Error(['Invalid settings:', ...lines].join('\n'));
}

export function getWebAppUrl(settings: Settings): string {
  return settings.WEB_APP_URL ?? settings.PUBLIC_URL;
}
