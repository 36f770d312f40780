import type { z } from 'zod';

export type FieldErrors<Name extends string> = Partial<Record<Name, string>>;

/** What a form's texts mean, or a message for each field that is wrong. */
export type FormReading<Name extends string, Value> = { value: Value } | { errors: FieldErrors<Name> };

/** Reads a form through a schema whose keys are the form's fields. */
export function readForm<Name extends string, Value>(
  schema: z.ZodType<Value>,
  texts: Record<Name, string>,
): FormReading<Name, Value> {
  const result = schema.safeParse(texts);
  if (result.success) return { value: result.data };
  const errors: FieldErrors<Name> = {};
  for (const { path, message } of result.error.issues) errors[path[0] as Name] ??= message;
  return { errors };
}
