import { createValidationError } from '../errors.js';

/** Maps a zod issue to a field error code. A refinement's own message is already a code. */
function getFieldErrorCode(issue) {
  if (issue.input === undefined) return 'required';
  return issue.code === 'too_big' && issue.origin === 'string' ? 'too_long' : 'invalid';
}

/** Returns `input` as parsed by `schema`, or throws a 400 with the first error of each field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { error: getFieldErrorCode });
  if (result.success) return result.data;

  const fieldErrors = {};
  for (const { path, message } of result.error.issues) {
    fieldErrors[path.join('.') || 'body'] ??= message;
  }
  throw createValidationError(fieldErrors);
}
