import { termsAcceptances } from '../../db/tables/legal.js';

/** The date of the pages in ./pages. Change it whenever their meaning changes. */
export const TERMS_VERSION = '2027-01-08';

/** Keeps the time of the user's first sign-in under each version. */
export const recordTermsAcceptance = ({ db, clock }, userId) =>
  db
    .insert(termsAcceptances)
    .values({ userId, version: TERMS_VERSION, acceptedAt: clock.now() })
    .onConflictDoNothing();
