import { WEEK_MS } from '../../time.js';

// The token index has no order, so a query reads all of its hits. Each document therefore names its
// period of each of these lengths, and a query can start with the newest ones.
const PERIOD_WEEK_COUNTS = [2, 16];

/** The documents that one search covers. Articles share a scope, as one can be in every city. */
export const buildScope = (targetType, cityId) =>
  targetType === 'article' ? 'article:all' : `${targetType}:${cityId}`;

// No word starts with #, so a prefix search for "post" does not match the scope of every post.
const buildScopeToken = (scope) => `#${scope}`;

const buildPeriodToken = (scope, time, weekCount, periodOffset = 0) => {
  const periodIndex = Math.floor(time.getTime() / (weekCount * WEEK_MS)) + periodOffset;
  return `${buildScopeToken(scope)}:${weekCount}:${periodIndex}`;
};

/** The tokens that name the scope and the periods of a document. */
export const listScopeTokens = (scope, time) => [
  buildScopeToken(scope),
  ...PERIOD_WEEK_COUNTS.map((weekCount) => buildPeriodToken(scope, time, weekCount)),
];

/**
 * Lists of tokens for ever longer windows that end at `time`, then for the whole scope. A window
 * has the previous period too, because the current one may have just begun.
 */
export const listWindows = (scope, time) => [
  ...PERIOD_WEEK_COUNTS.map((weekCount) => [
    buildPeriodToken(scope, time, weekCount),
    buildPeriodToken(scope, time, weekCount, -1),
  ]),
  [buildScopeToken(scope)],
];
