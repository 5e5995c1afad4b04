import { z } from 'zod';

const MAX_FIELD_LENGTH = 16_384;

// The WebAuthn library validates the encoding.
const encodedBytesSchema = z.string().min(1).max(MAX_FIELD_LENGTH);

/** Keeps only the fields that verification reads; platforms differ in the optional ones. */
function createRequestSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object({
    response: z.object({
      id: encodedBytesSchema,
      rawId: encodedBytesSchema,
      type: z.literal('public-key').default('public-key'),
      clientExtensionResults: z.object({}).catch({}),
      response: z.object({ clientDataJSON: encodedBytesSchema, ...shape }),
    }),
  });
}

export const registrationRequestSchema = createRequestSchema({
  attestationObject: encodedBytesSchema,
});

export const assertionRequestSchema = createRequestSchema({
  authenticatorData: encodedBytesSchema,
  signature: encodedBytesSchema,
});
