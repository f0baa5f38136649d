import { z } from 'zod';

import { exitWith } from './startUp';

const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const serverSettings = databaseSettings.extend({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s):// address' }),
  SMS_GATEWAY_TOKEN: z.string().min(1),
  UPLOAD_DIR: z.string().min(1),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export function readServerSettings(): z.output<typeof serverSettings> {
  return readOrExit(serverSettings);
}

export function readDatabaseUrl(): string {
  return readOrExit(databaseSettings).DATABASE_URL;
}

function readOrExit<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const parsed = schema.safeParse(process.env);
  if (parsed.success) return parsed.data;

  const lines = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return process.env[name] ? `${name}: ${message}` : `${name} is not set.`;
  });
  return exitWith(lines.join('\n'));
}
