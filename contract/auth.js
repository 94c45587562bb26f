import * as z from 'zod';

import { CHINESE_SCRIPTS, LANGUAGES } from './common.js';
import { MAX_LENGTH, SIGN_IN_CODE_LENGTH } from './limits.js';
import { createNormalizedTextSchema, createOptionalTextSchema } from './text.js';
import { meSchema } from './users.js';

const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export const emailSchema = createNormalizedTextSchema({ max: 254, isIndexed: true })
  // A Chinese keyboard types U+3002 for a full stop, and NFKC leaves it unchanged.
  .transform((text) => text.replace(/。/g, '.'))
  .refine((email) => z.regexes.email.test(email), { params: { code: 'invalid_email' } });

const signInCodeSchema = createNormalizedTextSchema({ max: 30 })
  .transform((text) => text.replace(/[\s-]/g, ''))
  .refine((code) => SIGN_IN_CODE_PATTERN.test(code), { params: { code: 'invalid_code_format' } });

// Apple's SDK reports a missing value as null.
const createOptionalSchema = (schema) => schema.nullish().transform((value) => value ?? undefined);

const localeShape = {
  language: createOptionalSchema(z.enum(LANGUAGES)),
  chineseScript: createOptionalSchema(z.enum(CHINESE_SCRIPTS)),
};

export const requestCodeSchema = z.object({ email: emailSchema, ...localeShape });

export const emailSignInSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const googleSignInSchema = z.object({
  idToken: z.string().min(1).max(8192),
  ...localeShape,
});

export const appleSignInSchema = googleSignInSchema.extend({
  nonce: createOptionalSchema(z.string().max(200)),
  authorizationCode: createOptionalSchema(z.string().max(2000)),
  // Apple gives the name once, to the client. The server shortens it to a display name.
  displayName: createOptionalTextSchema({ max: MAX_LENGTH.title }),
});

export const sessionSchema = z.object({ token: z.string(), user: meSchema });
