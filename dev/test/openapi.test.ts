import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { OPENAPI_FILE, openApiDocument } from '../src/openapi/document';

const published = readFileSync(OPENAPI_FILE, 'utf8');

test('docs/openapi.json is what `npm run openapi` makes today', () => {
  expect(JSON.parse(published)).toEqual(openApiDocument());
});

test('every reference in it leads to a component', () => {
  const document = JSON.parse(published);

  for (const [, path] of published.matchAll(/"\$ref": "#\/(.+?)"/g)) {
    expect(document).toHaveProperty(path.split('/'));
  }
});
