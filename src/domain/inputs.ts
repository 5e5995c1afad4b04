import { z } from 'zod';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_GROUP_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SESSION_TITLE_LENGTH,
} from './limits';

// What people type, for forms and the server alike. Each message is an InputErrorCode.

type LineField = 'displayName' | 'groupName' | 'title';
type ParagraphField = 'description' | 'note';

export type InputErrorCode =
  | `${LineField}Required`
  | `${LineField | ParagraphField}TooLong`
  | 'emailInvalid'
  | 'signInCodeInvalid'
  | 'joinCodeRequired'
  | 'joinCodeInvalid'
  | 'dateInvalid';

export const SIGN_IN_CODE_LENGTH = 6;
export const JOIN_CODE_LENGTH = 6;
/** Leaves out 0/O/Q, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V, which are read for each other. */
export const JOIN_CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';

const LATEST_TIME = Date.UTC(2200, 0, 1);
const VISIBLE_CHARACTER = /[^\s\u00ad\u200b-\u200f\u2060]/;

function withError(code: InputErrorCode) {
  return { error: code };
}

function countCharacters(text: string): number {
  return Array.from(text).length;
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** Replaces half of a surrogate pair, such as a cut emoji, which Firestore rejects. */
function cleanText(text: string): string {
  return text
    .replace(/[\ud800-\udfff]/gu, '\ufffd')
    .trim()
    .normalize();
}

function createLineSchema(field: LineField, maxLength: number) {
  return z
    .string()
    .overwrite(text => cleanText(text.replace(/[\s\p{Cc}]+/gu, ' ')))
    .regex(VISIBLE_CHARACTER, withError(`${field}Required`))
    .refine(
      text => countCharacters(text) <= maxLength,
      withError(`${field}TooLong`),
    );
}

function createParagraphSchema(field: ParagraphField, maxLength: number) {
  return z
    .string()
    .overwrite(cleanText)
    .refine(
      text => countCharacters(text) <= maxLength,
      withError(`${field}TooLong`),
    );
}

export const timeSchema = z
  .int(withError('dateInvalid'))
  .min(0, withError('dateInvalid'))
  .max(LATEST_TIME, withError('dateInvalid'));

/** Checks only the form: a captured session must not be refused over a zone the server lacks. */
export const timeZoneSchema = z.string().regex(/^[\w+:/-]{1,64}$/);

export const emailSchema = z
  .string()
  .overwrite(removeWhitespace)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, withError('emailInvalid'))
  .pipe(z.email(withError('emailInvalid')));

export const signInCodeSchema = z
  .string()
  .overwrite(removeWhitespace)
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    withError('signInCodeInvalid'),
  );

export const joinCodeSchema = z
  .string()
  .overwrite(text => removeWhitespace(text).replaceAll('-', '').toUpperCase())
  .min(1, withError('joinCodeRequired'))
  .regex(
    new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`),
    withError('joinCodeInvalid'),
  );

export const displayNameSchema = createLineSchema(
  'displayName',
  MAX_DISPLAY_NAME_LENGTH,
);

export const groupDetailsSchema = z.strictObject({
  name: createLineSchema('groupName', MAX_GROUP_NAME_LENGTH),
  description: createParagraphSchema('description', MAX_DESCRIPTION_LENGTH),
});

export const sessionDetailsSchema = z.strictObject({
  title: createLineSchema('title', MAX_SESSION_TITLE_LENGTH),
  note: createParagraphSchema('note', MAX_NOTE_LENGTH),
  scheduledAt: timeSchema,
  timeZone: timeZoneSchema,
});

export type GroupDetails = z.infer<typeof groupDetailsSchema>;
export type SessionDetails = z.infer<typeof sessionDetailsSchema>;
