import { Refusal } from '@naranhi/domain/api/refusal';

import { accountCommands } from '../accounts/accounts.commands';
import type { Core } from '../dependencies';
import { membershipCommands } from '../membership/membership.commands';
import { settingsCommands } from '../settings/settings.commands';
import { verificationCommands } from '../verification/verification.commands';
import { type Command, CommandError } from './command';

const COMMANDS: Command[] = [
  ...accountCommands,
  ...verificationCommands,
  ...membershipCommands,
  ...settingsCommands,
];

export async function runCommand(
  core: Core,
  [name, ...args]: string[],
): Promise<{ succeeded: boolean; output: string }> {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (command?.parameters.length !== args.length) {
    return { succeeded: false, output: usageOf(command ? [command] : COMMANDS) };
  }

  try {
    return { succeeded: true, output: await command.run(core, args) };
  } catch (error) {
    if (error instanceof CommandError) return { succeeded: false, output: error.message };
    if (error instanceof Refusal) return { succeeded: false, output: explain(error, command) };
    throw error;
  }
}

function usageOf(commands: Command[]): string {
  const lines = commands.map(({ name, parameters }) =>
    ['  npm run operator --', name, ...parameters.map((it) => `<${it}>`)].join(' '),
  );
  return ['Usage:', ...lines].join('\n');
}

function explain(refusal: Refusal, command: Command): string {
  if (!refusal.fields) return refusal.message;
  const lines = Object.entries(refusal.fields).map(
    ([field, { message }]) => `${field}: ${message}`,
  );
  return [...lines, usageOf([command])].join('\n');
}
