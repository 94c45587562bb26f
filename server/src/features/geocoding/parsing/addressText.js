import { foldName } from '../../cities/nameKey.js';
import { isStreetSuffix } from './streetWords.js';

const UNIT_WORD =
  'units?|suites?|ste|apt|apartment|flat|room|rm|shops?|stall|kiosk|level|lvl|floor|bldg|lot';
const UNIT_ID = String.raw`(?:[a-z]{0,2}\d+(?:\.\d+)?[a-z]?|(?<![a-z])[a-z])\b`;
// "Shop 12-16," and "Units 5&6" are all unit, but 280 in "Unit 5-280 Spadina" is the house number.
const UNIT_ID_END = String.raw`(?:-[a-z\d]+(?= ?(?:,|$))| ?& ?${UNIT_ID})?`;

const UNIT_PATTERNS = [
  // 2nd floor, 2/F, 2楼, basement
  /\b(?:\d+(?:st|nd|rd|th)|[a-z]+(?:st|nd|rd|th)|main|top|lower|upper) (?:floor|flr?|level)\b/g,
  /\b(?:(?:\d+|g)\/f|fl\.? ?\d{1,2})\b/g,
  /(?:\b[a-z]?\d+ ?|[一二三四五六七八九十]+)(?:楼|层|室|单元)/g,
  /\b(?:basement|bsmt|upstairs|downstairs)\b/g,
  // These words can also be part of a street's name.
  /(?<=^|,) ?(?:ground|gnd|rear|store ?front)(?= ?(?:[,&]|$))/g,
  // Singapore's #01-23
  /#[b0]\d-\w+/g,
  // Suite 500, #5, Unit-West
  new RegExp(String.raw`(?:\b(?:${UNIT_WORD})|#)[ .#:-]*${UNIT_ID}${UNIT_ID_END}`, 'g'),
  new RegExp(String.raw`\b(?:${UNIT_WORD})-[^,]*`, 'g'),
  // The Australian 5/280, but not the fraction in 12 1/2.
  /(?<!\d )\b[a-z]?\d{1,4}[a-z]? ?\/(?= ?\d)/g,
];

/** Folds width, case, accents and punctuation, so that later rules see one spelling. */
export const foldAddress = (address) =>
  foldName(address)
    .replace(/[\p{Pd}−]|(?<=\d)ー/gu, '-')
    .replace(/[、。;()\n]/g, ',')
    .replace(/\s+/g, ' ')
    .trim();

/** Rewrites `#280`, `One`, `Blk280`, `280Spadina`, `5 280` and `280 B` to the usual forms. */
export const normalizeHouseNumber = (text) =>
  text
    .replace(/^#(?=\d+ [a-z][^\d,]*(?:,|$))/, '')
    .replace(/^one /, '1 ')
    .replace(/\b(?:blk|block)(?=\d)|\b\d+(?=[a-z]{4})/, '$& ')
    // In "158 38 Street" and "100 B Street", the second part is the street's name.
    .replace(/^(\d+) (?=(?:\d+|[a-d]) ([a-z]+))/, (match, firstNumber, nextWord) =>
      isStreetSuffix(nextWord) ? match : `${firstNumber}-`,
    );

/** Replaces each unit and floor with a comma. They do not change a building's position. */
export const removeUnits = (text) =>
  UNIT_PATTERNS.reduce((result, pattern) => result.replace(pattern, ','), text);
