import { z } from 'zod';

import { NAMED_SCHEMAS } from './components';

export type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Writes zod schemas as JSON Schema, and gathers the named ones that they refer to. */
export interface SchemaWriter {
  write(schema: z.ZodType, io: 'input' | 'output'): JsonSchema;
  components: Record<string, JsonSchema>;
}

export function schemaWriter(): SchemaWriter {
  const components = {};
  return {
    components,
    write(schema, io) {
      const metadata = z.registry<{ id: string }>();
      for (const [id, named] of Object.entries(NAMED_SCHEMAS[io])) metadata.add(named, { id });

      // zod writes the outermost schema in place even if it has a name, so it goes in a wrapper.
      const wrapper = z.toJSONSchema(z.object({ schema }), { io, metadata, override: trim });
      const text = JSON.stringify(wrapper).replaceAll('#/$defs/', '#/components/schemas/');
      const { properties, $defs } = JSON.parse(text);
      Object.assign(components, $defs);
      return properties.schema;
    },
  };
}

/** Drops what tells a reader nothing, and leaves objects open, since a reply may gain fields. */
function trim({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
    delete jsonSchema.allOf;
  }
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}
