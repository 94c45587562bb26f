// Every function here takes text that foldText has folded.

// Scripts that are written without spaces, so that a match can start at any character.
export const CJK_CHARACTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]`;
export const WORD_START = String.raw`(?:(?!${CJK_CHARACTER})[\p{L}\p{N}])`;
export const WORD = String.raw`(?:${WORD_START}(?:${WORD_START}|\p{M})*)`;

const WORD_PATTERN = new RegExp(WORD, 'gu');
const SEGMENT_PATTERN = new RegExp(String.raw`(${WORD})|${CJK_CHARACTER}+|\S`, 'gu');

// A lexeme holds 2 KB. The match text confirms the rest of a longer word.
const MAX_WORD_TOKEN_LENGTH = 30;

const truncateWord = (word) => [...word].slice(0, MAX_WORD_TOKEN_LENGTH).join('');

const listBigrams = (characters) =>
  characters.slice(1).map((character, index) => characters[index] + character);

const quoteToken = (token) => `'${token.replace(/['\\]/g, '\\$&')}'`;

/** Puts a space before each word, so that a substring search for " dent" is a prefix search. */
export const markWordStarts = (text) => text.replace(WORD_PATTERN, ' $&');

/** A tsvector literal of `scopeTokens`, the words, the symbols, and the CJK unigrams and bigrams. */
export const buildTsvector = (scopeTokens, text) => {
  const tokens = new Set(scopeTokens);
  for (const [segment, word] of text.matchAll(SEGMENT_PATTERN)) {
    const segmentTokens = word ? [truncateWord(word)] : [...segment, ...listBigrams([...segment])];
    segmentTokens.forEach((token) => tokens.add(token));
  }
  return [...tokens].map(quoteToken).join(' ');
};

/** A tsquery literal that every document with `term` and one of `scopeTokens` satisfies. */
export const buildTsquery = (scopeTokens, term) => {
  const operands = [...term.matchAll(SEGMENT_PATTERN)].flatMap(([segment, word]) => {
    if (word) return `${quoteToken(truncateWord(word))}:*`;
    const characters = [...segment];
    return (characters.length === 1 ? characters : listBigrams(characters)).map(quoteToken);
  });
  return [`(${scopeTokens.map(quoteToken).join(' | ')})`, ...operands].join(' & ');
};
