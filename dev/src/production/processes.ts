import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

/** A program that `npm run build` makes. */
export type Program = 'main' | 'migrate' | 'operator';
export type Settings = Record<string, string | undefined>;

export interface Outcome {
  exitCode: number | null;
  output: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** The last lines that it printed. */
  log: string[];
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const LOG_LINES_KEPT = 1000;

function launch(
  program: Program,
  args: string[],
  settings: Settings,
): ChildProcessWithoutNullStreams {
  const file = fileURLToPath(new URL(`../../../server/dist/${program}.js`, import.meta.url));
  return spawn(process.execPath, [file, ...args], { env: { ...process.env, ...settings } });
}

export async function runProgram(
  program: Program,
  args: string[],
  settings: Settings,
): Promise<Outcome> {
  const child = launch(program, args, settings);
  const [printed, errors] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, output: (printed + errors).trim() };
}

/** It learns the port from the log, so `LOG_LEVEL` must let `info` through. */
export async function startServerProcess(settings: Settings): Promise<ServerProcess> {
  const child = launch('main', [], settings);
  const closed = once(child, 'close');
  const log: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    function onLine(line: string): void {
      if (log.push(line) > LOG_LINES_KEPT) log.shift();
      if (line.endsWith('"msg":"listening"}')) resolve(JSON.parse(line).address.port);
    }
    createInterface(child.stdout).on('line', onLine);
    createInterface(child.stderr).on('line', onLine);
    closed.then(() => reject(new Error(`The server did not start: ${log.join('\n')}`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: Number(child.pid),
    log,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
