import { NO_HOUSE_NUMBER } from './houseNumber.js';
import { parseStreet } from './street.js';

const KANJI_DIGITS = '〇一二三四五六七八九';

// The text is folded, so 県 (prefecture) can also appear as 县.
const ADMINISTRATIVE_UNIT_END = /(?<=[都道府県县郡市区町村])/;

const parseKanjiNumber = (kanji) => {
  if (!kanji.includes('十')) return KANJI_DIGITS.indexOf(kanji);
  const [tens, ones] = kanji.split('十');
  return KANJI_DIGITS.indexOf(tens || '一') * 10 + KANJI_DIGITS.indexOf(ones || '〇');
};

/** Writes the number of a neighbourhood as people type it: 西池袋一丁目 becomes 西池袋1-. */
export const normalizeChome = (text) =>
  text.replace(/[一二三四五六七八九十]+(?=丁目)/, parseKanjiNumber).replace('丁目', '-');

/**
 * A Japanese address has no spaces, so its neighbourhood can start after any administrative unit:
 * 東京都|豊島区|西池袋1. The block and building numbers are ignored.
 */
export const listJapaneseInterpretations = (text) => {
  const [, names = '', chome = ''] =
    normalizeChome(text)
      .replaceAll(' ', '')
      .match(/(\p{L}+)(\d*)/u) ?? [];
  const units = names.split(ADMINISTRATIVE_UNIT_END);
  // In a neighbourhood without 丁目, the first number is already the block.
  return [chome, ''].flatMap((suffix) =>
    units.map((_, index) => ({
      houseNumbers: [NO_HOUSE_NUMBER],
      street: parseStreet([units.slice(index).join('') + suffix]),
      leadingSegments: [],
      trailingSegments: [units.slice(0, index)],
      hasClearEnd: true,
    })),
  );
};
