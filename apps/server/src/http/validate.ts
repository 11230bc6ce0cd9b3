import { ValidationError, type InferType, type Schema } from 'yup';

import type { SchemaContext } from '@vena/core/api';

import { invalid } from './errors';

const MAX_DEPTH = 10;
const MAX_VALUES = 20_000;
const MAX_FIELD_ERRORS = 200;

/** Validation time grows with the number of values, so an absurd body is turned away before it. */
function checkSize(input: unknown): void {
  let level = [input];
  for (let depth = 0, count = 0; level.length > 0; depth += 1) {
    count += level.length;
    if (depth > MAX_DEPTH || count > MAX_VALUES)
      throw invalid('too_large', 'This request holds too much. Send it in smaller parts.');
    level = level.flatMap(value =>
      typeof value === 'object' && value ? (Object.values(value) as unknown[]) : []
    );
  }
}

/** The input as the schema casts it, without unknown fields; or a 422 with a message per field. */
export function validate<Shape extends Schema>(
  schema: Shape,
  input: unknown,
  context: SchemaContext
): InferType<Shape> {
  checkSize(input);
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
      context,
    });
  } catch (error) {
    // Casting throws a TypeError on some values of the wrong kind.
    const problems = ValidationError.isError(error) ? error.inner.slice(0, MAX_FIELD_ERRORS) : [];
    const fields: Record<string, string> = {};
    for (const { path, message } of problems) if (path) fields[path] ??= message.slice(0, 300);
    throw invalid(
      'invalid',
      Object.values(fields)[0] ?? 'The request is not in the expected form.',
      fields
    );
  }
}

export function isUuid(text: string): boolean {
  return /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text);
}
