import { readFileSync } from 'node:fs';

import { foldText } from '../../text/foldText.js';

// 丨 and 丶 are Han characters that serve as separators.
const SEPARATORS = /[^\p{L}\p{N}]|[\p{Default_Ignorable_Code_Point}丨丶]/gu;

const removeSeparators = (text) => text.replace(SEPARATORS, '');

const buildMatchKey = (text) => removeSeparators(foldText(text));

const { phrases, exceptions } = JSON.parse(
  readFileSync(new URL('scamPhrases.json', import.meta.url), 'utf8'),
);

const PHRASES = Object.values(phrases)
  .flat()
  .map((phrase) => ({ phrase, key: buildMatchKey(phrase) }));

// Ordinary words that contain a phrase, as 刷单词 contains 刷单.
const EXCEPTION_PATTERN = new RegExp(exceptions.join('|'), 'g');

const maskExceptions = (foldedText) => foldedText.replace(EXCEPTION_PATTERN, '0');

// A symbol can stand for a character (⾦ for 金) or be inserted (™), so both readings are tried.
const buildTextKeys = (text) =>
  [text, text.replace(/\p{S}/gu, ' ')].map((reading) =>
    removeSeparators(maskExceptions(foldText(reading))),
  );

/** Returns the listed phrases that occur in `texts`, whatever their script, width and spacing. */
export const findScamPhrases = (texts) => {
  const textKeys = texts.flatMap(buildTextKeys);
  return PHRASES.filter(({ key }) => textKeys.some((textKey) => textKey.includes(key))).map(
    ({ phrase }) => phrase,
  );
};
