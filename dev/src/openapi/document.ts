import { type Access, type Endpoint, id } from '@naranhi/domain/api/endpoint';
import { uploadsApi } from '@naranhi/domain/uploads/api';
import { uploadFields } from '@naranhi/domain/uploads/upload';
import { ROUTES } from '@naranhi/server/routes';
import { z } from 'zod';

import { refusal } from './components';
import { type JsonSchema, type SchemaWriter, schemaWriter } from './schemas';

export const OPENAPI_FILE = new URL('../../../docs/openapi.json', import.meta.url);

type Write = SchemaWriter['write'];

export function openApiDocument(): object {
  const { write, components: schemas } = schemaWriter();
  const paths: Record<string, object> = {};
  for (const { endpoint } of ROUTES) {
    const path = endpoint.path.replace(':id', '{id}');
    paths[path] = { ...paths[path], [endpoint.method]: operationOf(endpoint, write) };
  }

  return {
    openapi: '3.1.0',
    info: {
      title: 'Naranhi',
      version: '1',
      description: 'Made by `npm run openapi`. Conventions and socket events are in api.md.',
    },
    security: [{ accessToken: [] }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      parameters: {
        Id: { name: 'id', in: 'path', required: true, schema: write(id, 'input') },
        IdempotencyKey: { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } },
      },
      responses: { Refusal: { description: 'Refused', content: json(write(refusal, 'output')) } },
      schemas,
    },
  };
}

function operationOf(endpoint: Endpoint, write: Write): object {
  const parameters = parametersOf(endpoint, write);
  return {
    summary: endpoint.summary,
    description: `For ${callersOf(endpoint.access)}.`,
    security: endpoint.access === 'anyone' ? [] : undefined,
    parameters: parameters.length > 0 ? parameters : undefined,
    requestBody: bodyOf(endpoint, write),
    responses: { ...successOf(endpoint, write), default: refTo('responses/Refusal') },
  };
}

function callersOf(access: Access): string {
  if (typeof access !== 'string') return access.join(', ');
  return {
    anyone: 'anyone',
    session: 'anyone signed in, even before sign-up',
    account: 'every role',
  }[access];
}

function parametersOf({ path, creates, query }: Endpoint, write: Write): object[] {
  const { properties = {}, required = [] } = query ? write(query, 'input') : {};
  return [
    ...(path.includes(':id') ? [refTo('parameters/Id')] : []),
    ...(creates ? [refTo('parameters/IdempotencyKey')] : []),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name) || undefined,
      schema,
    })),
  ];
}

function bodyOf(endpoint: Endpoint, write: Write): object | undefined {
  if (endpoint === uploadsApi.upload) {
    const schema = write(uploadFields.extend({ file: z.file() }), 'input');
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  const { body } = endpoint;
  return body && { required: !body.safeParse({}).success, content: json(write(body, 'input')) };
}

function successOf(endpoint: Endpoint, write: Write): object {
  if (endpoint === uploadsApi.read) {
    return { 200: { description: 'The image', content: { 'image/jpeg': {} } } };
  }
  if (!endpoint.reply) return { 204: { description: 'Done' } };
  const content = json(write(endpoint.reply, 'output'));
  return { [endpoint.creates ? 201 : 200]: { description: 'Done', content } };
}

const json = (schema: JsonSchema): object => ({ 'application/json': { schema } });
const refTo = (component: string): object => ({ $ref: `#/components/${component}` });
