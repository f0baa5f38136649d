import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

export interface OutputFile {
  path: string;
  content: Uint8Array | string;
}

/** Writes the files, and says how much that was. */
export function writeFiles(folder: string, files: OutputFile[]): string {
  for (const { path, content } of files) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  const bytes = files.reduce((sum, { content }) => sum + Buffer.byteLength(content), 0);
  return `${Math.ceil(bytes / 1000)} kB`;
}
