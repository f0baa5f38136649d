import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { textsIn } from '../../src/i18n/texts';

const SOURCE = join(__dirname, '../../src');

/** Such as `common.draft.title`. The forms of a plural share one key. */
function keysOf(texts, path = '') {
  return Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string'
      ? path + name.replace(/_(zero|one|other)$/, '')
      : keysOf(text, `${path}${name}.`),
  );
}

/** A pattern for each key that the source names. In a template, `${…}` stands for any part. */
function namedKeys() {
  const source = readdirSync(SOURCE, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(join(SOURCE, file), 'utf8'))
    .join('\n');
  const names = source.match(/(?<=['`])\w+(\.(\w+|\$\{.+?\}))+(?=['`])/g);
  return names.map((name) => new RegExp(`^${name.replace(/\$\{.+?\}/g, '.+')}$`));
}

test('the app uses every text that it has', () => {
  const named = namedKeys();

  const unused = keysOf(textsIn('en')).filter((key) => !named.some((name) => name.test(key)));

  expect(unused).toEqual([]);
});
