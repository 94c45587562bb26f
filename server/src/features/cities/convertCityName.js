import { Converter } from 'opencc-js/cn2t';

// In a transliterated name these characters stand for sounds. OpenCC reads them as words, and
// would turn 素里 (Surrey) into 素裡.
const CONVERTIBLE_RUN = /[^里布干厘斗采克岩]+/g;

const convertWithOpenCc = Converter({ from: 'cn', to: 'tw' });

/** Converts a city's Simplified name to Traditional. */
export const convertCityName = (nameZh) =>
  nameZh.replace(CONVERTIBLE_RUN, (run) => convertWithOpenCc(run));
