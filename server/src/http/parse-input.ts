import type { z } from 'zod';
import { ApiError } from './errors.ts';

/** Throws `validation_failed` with the first reason of each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors: Record<string, string> = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.') || 'body'] ??= issue.message;
  }
  const message = Object.entries(fieldErrors)
    .map(([field, reason]) => `${field}: ${reason}`)
    .join('; ');
  throw new ApiError('validation_failed', message, { fieldErrors });
}
