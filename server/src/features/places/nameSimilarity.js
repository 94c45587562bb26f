import { foldText } from '../../text/foldText.js';
import { GENERIC_WORD_TRADES } from './genericWords.js';
import { compactName, convertToPinyin } from './placeNames.js';

const MIN_PREFIX_LENGTH = 2;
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

// The last trade word decides: Pacific Mall Optical is an optician.
const findTrade = (tokens) =>
  tokens.map((token) => GENERIC_WORD_TRADES.get(token)).findLast(Boolean);

/** A core is the tokens of one name in one script, without its generic words. */
const analyzeNames = ({ nameZh, nameEn }) => {
  const names = [nameZh, nameEn].filter(Boolean);
  const tokenLists = names.map(tokenizeName);
  const cores = tokenLists
    .map((tokens) => tokens.filter((token) => !GENERIC_WORD_TRADES.has(token)))
    .flatMap((tokens) => [
      tokens.filter((token) => HAN_CHARACTER.test(token)),
      tokens.filter((token) => !HAN_CHARACTER.test(token)),
    ]);
  return {
    compactNames: names.map((name) => compactName(name) || name),
    cores: cores.filter((core) => core.length > 0),
    trades: tokenLists.map(findTrade).filter(Boolean),
  };
};

const hasCommonItem = (first, second) => first.some((item) => second.includes(item));

const differsByOneLetter = (first, second) => {
  if (Math.min(first.length, second.length) < MIN_TYPO_LENGTH || /\d/.test(first + second))
    return false;
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  const index = longer
    .split('')
    .findIndex((letter, letterIndex) => letter !== shorter[letterIndex]);
  return [shorter.slice(index), shorter.slice(index + 1)].includes(longer.slice(index + 1));
};

const isPrefixOf = (prefix, core) =>
  prefix.join('').length >= MIN_PREFIX_LENGTH &&
  prefix.every((token, index) => token === core[index]);

// Pinyin makes 海底捞 equal to Haidilao, and 鼎泰丰 equal to its homophone 鼎太丰.
const areCoresEquivalent = (first, second) =>
  convertToPinyin(first.join('')) === convertToPinyin(second.join('')) ||
  differsByOneLetter(first.join(''), second.join(''));

const hasCorePair = (first, second, isMatch) =>
  first.cores.some((core) => second.cores.some((otherCore) => isMatch(core, otherCore)));

// 太古眼镜 is no short form of 太古手机: the extra words may name a trade that is not listed.
const isShortFormOf = (short, long) =>
  (short.trades.length === 0 || long.trades.length > 0) && hasCorePair(short, long, isPrefixOf);

/** Whether two `{nameZh, nameEn}` may name one business. 金龙酒楼 matches 金龍餐廳, not 金龙超市. */
export const haveSimilarNames = (firstPlace, secondPlace) => {
  const first = analyzeNames(firstPlace);
  const second = analyzeNames(secondPlace);
  if (hasCommonItem(first.compactNames, second.compactNames)) return true;

  const areTradesKnown = first.trades.length > 0 && second.trades.length > 0;
  if (areTradesKnown && !hasCommonItem(first.trades, second.trades)) return false;
  return (
    hasCorePair(first, second, areCoresEquivalent) ||
    isShortFormOf(first, second) ||
    isShortFormOf(second, first)
  );
};
