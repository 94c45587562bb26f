import { foldName } from '../../cities/nameKey.js';

const UNIT_WORD = 'unit|suite|ste|apt|apartment|flat|room|rm|shop|stall|level|lvl|floor|bldg|lot';
const UNIT_ID = String.raw`(?:[a-z]{0,2}\d+[a-z]?|(?<![a-z])[a-z])\b`;
// "Shop 12-16," names one unit, but in "Unit 5-280 Spadina Ave" 280 is the house number.
const UNIT_ID_END = String.raw`(?:-[a-z\d]+(?= ?(?:,|$)))?`;

const UNIT_PATTERNS = [
  // 2nd floor, 2/F, 2楼, basement
  /\b(?:\d+(?:st|nd|rd|th)|[a-z]+(?:st|nd|rd|th)|main|top) (?:floor|flr?)\b/g,
  /\b(?:(?:\d+|g)\/f|fl\.? ?\d{1,2})\b/g,
  /(?:\b[a-z]?\d+ ?|[一二三四五六七八九十]+)(?:楼|层|室|单元)/g,
  /(?<=^|,) ?(?:ground|gnd|basement|bsmt|upstairs|rear|store ?front)(?= ?(?:[,&]|$))/g,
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

/** Replaces each unit and floor with a comma. They do not change a building's position. */
export const removeUnits = (text) =>
  UNIT_PATTERNS.reduce((result, pattern) => result.replace(pattern, ','), text);
