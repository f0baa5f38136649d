/** Something about the machine that its user has to change. The message says what, in one line. */
export class SetUpProblem extends Error {}

export function exitOnSetUpProblem(error: unknown): never {
  if (!(error instanceof SetUpProblem)) throw error;
  console.error(error.message);
  process.exit(1);
}

/** Starts a server on the port that an environment variable names, or else on its usual one. */
export async function onPortFrom<Server>(
  variable: string,
  usualPort: number,
  start: (port: number) => Promise<Server>,
): Promise<Server> {
  const port = Number(process.env[variable] ?? usualPort);
  try {
    return await start(port);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetUpProblem(
      `Port ${port} is taken: stop what uses it, or set ${variable} to another`,
    );
  }
}
