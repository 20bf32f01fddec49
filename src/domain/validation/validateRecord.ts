import * as v from 'valibot';

/** The first validation message of each invalid field, by field name. */
export type FieldErrors = Partial<Record<string, string>>;

interface ValidationResult<Output> {
  /** Null when any field is invalid. */
  record: Output | null;
  fieldErrors: FieldErrors;
}

export function validateRecord<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): ValidationResult<Output> {
  const result = v.safeParse(schema, input);
  if (result.success) {
    return { record: result.output, fieldErrors: {} };
  }
  const fieldErrors: FieldErrors = {};
  for (const issue of result.issues) {
    fieldErrors[String(issue.path?.[0].key)] ??= issue.message;
  }
  return { record: null, fieldErrors };
}
