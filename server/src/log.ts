import { destination, type Logger, pino } from 'pino';

export function createLog(level: string): Logger {
  // Lines are written ten times a second, and at exit, in place of once for every call.
  const output = destination({ sync: false, minLength: 4096, periodicFlush: 100 });
  return pino({ level, serializers: { err: withoutMessage } }, output);
}

// Messages from PostgreSQL and mail servers can quote a contact, so only the kind and place are kept.
function withoutMessage(error: Error & { code?: string; constraint?: string }): object {
  const frames = error.stack?.split('\n').filter((line) => /^\s+at /.test(line));
  return { type: error.name, code: error.code, constraint: error.constraint, frames };
}
