import type { FileStore } from '@naranhi/server/gateways/fileStore';

export function memoryFileStore(files: Map<string, Buffer>): FileStore {
  return {
    async write(name, bytes) {
      files.set(name, bytes);
    },
    async read(name) {
      const bytes = files.get(name);
      if (!bytes) throw new Error(`No file is named ${name}`);
      return bytes;
    },
    async remove(name) {
      files.delete(name);
    },
  };
}
