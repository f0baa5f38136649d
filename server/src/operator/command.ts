import { contactIn, contactInput, isEmail } from '@naranhi/domain/accounts/contact';
import { parseInput } from '@naranhi/domain/api/validation';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';

export interface Command {
  name: string;
  parameters: string[];
  /** Gives what to print. */
  run(core: Core, args: string[]): Promise<string>;
}

/** A mistake in what the operator typed. */
export class CommandError extends Error {}

export async function userNamed({ database }: Core, typed = ''): Promise<User> {
  const contact = parseInput(contactInput, isEmail(typed) ? { email: typed } : { phone: typed });
  const user = await database.users.findByContact(contactIn(contact));
  if (!user) throw new CommandError(`No account has ${typed}. Its owner must sign up first.`);
  return user;
}
