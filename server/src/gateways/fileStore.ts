import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Names are made by the server from ids, never taken from a caller. */
export interface FileStore {
  write(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer>;
  remove(name: string): Promise<void>;
}

export async function diskFileStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true });
  return {
    write: (name, bytes) => writeFile(join(folder, name), bytes, { mode: 0o600, flush: true }),
    read: (name) => readFile(join(folder, name)),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
