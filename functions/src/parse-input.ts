import type { z } from 'zod';
import { Refusal } from '../../src/domain/refusal';

const MAX_DETAIL_LENGTH = 300;

/** Throws an `invalidRequest` Refusal that names the invalid fields. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const parsed = schema.safeParse(input);
  if (parsed.success) {
    return parsed.data;
  }
  const detail = parsed.error.issues
    .map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`)
    .join('; ');
  throw new Refusal('invalidRequest', detail.slice(0, MAX_DETAIL_LENGTH));
}
