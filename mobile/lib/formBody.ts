import { z } from 'zod';

type Values = Record<string, unknown>;

/**
 * A blank field is sent as null where the schema allows it. Otherwise it is left out, unless
 * the user has just emptied it: leaving it out of a PATCH would quietly keep the old value.
 */
export function withoutBlanks(schema: z.ZodType, body: Values, defaults: Values): Values {
  const object = schema instanceof z.ZodPipe ? schema.in : schema;
  if (!(object instanceof z.ZodObject)) return body;
  return Object.fromEntries(
    Object.entries(body).flatMap(([key, value]) => {
      const field: z.ZodType | undefined = object.shape[key];
      if (value !== '' || !field) return [[key, value]];
      if (field.safeParse(null).success) return [[key, null]];
      return !defaults[key] && field.safeParse(undefined).success ? [] : [[key, value]];
    }),
  );
}
