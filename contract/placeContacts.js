import { addFieldIssue } from './fieldErrors.js';
import { createOptionalTextSchema } from './text.js';

const MAX_WEBSITE_LENGTH = 500;
const MAX_PHONE_LENGTH = 40;

// A colon before a digit starts a port, as in example.com:8080.
const URL_SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d)/i;
const PUBLIC_HOSTNAME = /^([\p{L}\p{N}-]+\.)+\p{L}[\p{L}\p{N}-]+$/u;

const PHONE_SEPARATORS = /[\s()./\p{Dash_Punctuation}\p{Format}]/gu;
const PHONE_EXTENSION_MARKER = /,?(ext|x|#|转|轉|分机|分機)/i;
const PHONE_NUMBER = /^\+?\d{6,15}(,\d{1,6})?$/;

const parseUrl = (text) => {
  try {
    return new URL(text);
  } catch {
    return null;
  }
};

const normalizeWebsite = (text) => {
  const address = text.replaceAll('。', '.');
  const url = parseUrl(URL_SCHEME.test(address) ? address : `https://${address}`);
  if (!url || /\s/.test(address) || url.username || url.password) return null;
  const isWebsite =
    ['http:', 'https:'].includes(url.protocol) && PUBLIC_HOSTNAME.test(url.hostname);
  // Percent-encoding lengthens the address, and the stored form must pass this schema again.
  return isWebsite && url.href.length <= MAX_WEBSITE_LENGTH ? url.href : null;
};

/** Returns the number as a phone dials it: digits, with a comma before any extension. */
const normalizePhone = (text) => {
  const number = text.replace(PHONE_SEPARATORS, '').replace(PHONE_EXTENSION_MARKER, ',');
  return PHONE_NUMBER.test(number) ? number : null;
};

const createContactSchema = ({ max, normalize, errorCode }) =>
  createOptionalTextSchema({ max })
    .transform((text, refinementContext) => {
      if (!text) return text;
      const value = normalize(text.normalize('NFKC'));
      if (!value) addFieldIssue(refinementContext, { code: errorCode });
      return value;
    })
    .optional();

export const websiteSchema = createContactSchema({
  max: MAX_WEBSITE_LENGTH,
  normalize: normalizeWebsite,
  errorCode: 'invalid_url',
});

export const phoneSchema = createContactSchema({
  max: MAX_PHONE_LENGTH,
  normalize: normalizePhone,
  errorCode: 'invalid_phone',
});
