import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const manifest = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };

await build({
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The domain is TypeScript source, so it is compiled in. Libraries load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@naranhi/domain'),
});
