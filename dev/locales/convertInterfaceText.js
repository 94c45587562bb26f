import { Converter } from 'opencc-js/cn2t';

import { OVERRIDES } from './overrides.js';

// `twp` converts vocabulary as well as characters: 设置 becomes 設定, and 视频 becomes 影片.
const convertWithOpenCc = Converter({ from: 'cn', to: 'twp' });

// Longest first, so that 审核队列 takes precedence over 审核.
const OVERRIDDEN_WORDS = Object.keys(OVERRIDES).sort((left, right) => right.length - left.length);
const OVERRIDE_PATTERN = new RegExp(`(${OVERRIDDEN_WORDS.join('|')})`);

/** Converts Simplified to Traditional. OpenCC never sees an override, so it cannot undo one. */
export const convertInterfaceText = (text) =>
  text
    .split(OVERRIDE_PATTERN)
    .map((part) => OVERRIDES[part] ?? convertWithOpenCc(part))
    .join('');
