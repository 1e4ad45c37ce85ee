import { z } from 'zod';

export type StorageFormat<Value> = {
  serialize: (value: Value) => string;
  /** Returns undefined if `text` is absent, is not JSON, has another version or does not match the schema. */
  parse: (text: string | undefined) => Value | undefined;
};

/** Defines how one kind of value is persisted. Raise `version` when stored values change their meaning. */
export function defineStorageFormat<Value>(version: number, schema: z.ZodType<Value>): StorageFormat<Value> {
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });

  return {
    serialize: (value) => JSON.stringify({ version, value }),
    parse(text) {
      if (text === undefined) return undefined;
      try {
        return envelopeSchema.parse(JSON.parse(text)).value;
      } catch {
        return undefined;
      }
    },
  };
}
