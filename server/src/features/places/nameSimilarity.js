import { foldText } from '../../text/foldText.js';
import { listPinyinSyllables } from '../../text/pinyin.js';
import { getNameKey } from '../cities/nameKey.js';
import { GENERIC_WORD_TRADES } from './genericWords.js';

const MIN_SHORT_FORM_LENGTH = 2;
const MIN_TYPO_LENGTH = 7;

const HAN_CHARACTER = /\p{Script=Han}/u;
const GENERIC_HAN_WORDS = [...GENERIC_WORD_TRADES.keys()]
  .filter((word) => HAN_CHARACTER.test(word))
  .sort((first, second) => second.length - first.length);

// A token is a generic Chinese word, another Han character, a number, or a word of another script.
const TOKEN = new RegExp(
  `${GENERIC_HAN_WORDS.join('|')}|\\p{Script=Han}|\\p{N}+|[\\p{L}--\\p{Script=Han}]+`,
  'gv',
);

// Apostrophes, and a branch name in parentheses.
const IGNORED_TEXT = /['’]|\(.*?\)/g;
const PLURAL_SUFFIX = /(?<=..)s$/;

const tokenizeName = (name) => {
  const tokens = foldText(name).replace(IGNORED_TEXT, '').match(TOKEN) ?? [];
  return tokens.map((token) => token.replace(PLURAL_SUFFIX, ''));
};

// The last trade word decides, but Pacific Mall Jewellery is a shop in a mall, not a mall.
const listTrades = (tokens) => {
  const index = tokens.findLastIndex((token) => GENERIC_WORD_TRADES.get(token)?.length > 0);
  const trades = GENERIC_WORD_TRADES.get(tokens[index]) ?? [];
  return trades.includes('mall') && index < tokens.length - 1 ? [] : trades;
};

const splitByScript = (tokens) => [
  tokens.filter((token) => HAN_CHARACTER.test(token)),
  tokens.filter((token) => !HAN_CHARACTER.test(token)),
];

/** A core is the tokens of one name in one script, without its generic words. */
const analyzeNames = ({ nameZh, nameEn }) => {
  const names = [nameZh, nameEn].filter(Boolean);
  const tokenLists = names.map(tokenizeName);
  const scriptParts = tokenLists.flatMap(splitByScript);
  return {
    keys: names.map((name) => getNameKey(name) || name),
    tokenLists,
    cores: scriptParts
      .map((tokens) => tokens.filter((token) => !GENERIC_WORD_TRADES.has(token)))
      .filter((core) => core.length > 0),
    trades: scriptParts.flatMap(listTrades),
  };
};

const hasMatchingPair = (firstItems, secondItems, isMatch = Object.is) =>
  firstItems.some((first) => secondItems.some((second) => isMatch(first, second)));

const differsByOneLetter = (first, second) => {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (shorter.length < MIN_TYPO_LENGTH || /\d/.test(first + second)) return false;
  const index = longer
    .split('')
    .findIndex((letter, letterIndex) => letter !== shorter[letterIndex]);
  return [shorter.slice(index), shorter.slice(index + 1)].includes(longer.slice(index + 1));
};

const convertToPinyin = (core) => listPinyinSyllables(core.join('')).join('');

// Pinyin makes 海底捞 equal to Haidilao, and 鼎泰丰 equal to its homophone 鼎太丰.
const areCoresEquivalent = (first, second) =>
  convertToPinyin(first) === convertToPinyin(second) ||
  differsByOneLetter(first.join(''), second.join(''));

const isSublistOf = (sublist, tokens) =>
  sublist.join('').length >= MIN_SHORT_FORM_LENGTH &&
  ` ${tokens.join(' ')} `.includes(` ${sublist.join(' ')} `);

const isShortFormOf = (short, long) => {
  // 太古眼镜 is no short form of 太古手机: the extra words may name a trade that is not listed.
  if (short.trades.length > 0 && long.trades.length === 0) return false;
  // One shared word is too little: Asian Kitchen is not Asian Legend Restaurant.
  const multiTokenCores = short.cores.filter((core) => core.length > 1);
  return (
    hasMatchingPair(short.tokenLists, long.tokenLists, isSublistOf) ||
    hasMatchingPair(multiTokenCores, long.cores, isSublistOf)
  );
};

/** Whether two `{nameZh, nameEn}` may name one business. 金龙酒楼 matches 金龍餐廳, not 金龙超市. */
export const haveSimilarNames = (firstPlace, secondPlace) => {
  const first = analyzeNames(firstPlace);
  const second = analyzeNames(secondPlace);
  if (hasMatchingPair(first.keys, second.keys)) return true;

  const areTradesKnown = first.trades.length > 0 && second.trades.length > 0;
  if (areTradesKnown && !hasMatchingPair(first.trades, second.trades)) return false;
  return (
    hasMatchingPair(first.cores, second.cores, areCoresEquivalent) ||
    isShortFormOf(first, second) ||
    isShortFormOf(second, first)
  );
};
