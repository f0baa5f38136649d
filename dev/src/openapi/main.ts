import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { OPENAPI_FILE, openApiDocument } from './document';

const style = { ...(await resolveConfig(OPENAPI_FILE)), parser: 'json' };
await writeFile(OPENAPI_FILE, await format(JSON.stringify(openApiDocument()), style));
