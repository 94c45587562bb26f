import { describe, expect, it } from 'vitest';

import { findScamPhrases } from './findScamPhrases.js';

describe('findScamPhrases', () => {
  it.each([
    ['长期换汇，汇率好', '换汇'],
    ['長期換匯', '换汇'],
    ['换 汇', '换汇'],
    ['换\u3000\n汇', '换汇'],
    ['换💰汇', '换汇'],
    ['换™汇', '换汇'],
    ['换\u200b\u3164汇', '换汇'],
    ['换丨汇', '换汇'],
    ['先*付*押*⾦', '先付押金'],
    ['論文代／寫', '代写'],
    ['在家刷.单', '刷单'],
    ['ＰＡＹ　ＴＨＥ d-e-p-o-s-i-t First', 'pay the deposit first'],
    ['一边刷单词一边刷单', '刷单'],
  ])('matches %j as %s', (text, expectedPhrase) => {
    expect(findScamPhrases([text])).toEqual([expectedPhrase]);
  });

  it.each(['每天刷单词', '现代写字楼出租', '换个地方汇合', 'The deposit is due on the first'])(
    'does not match %j',
    (text) => {
      expect(findScamPhrases([text])).toEqual([]);
    },
  );

  it('does not match across two texts', () => {
    expect(findScamPhrases(['二手交换', '汇总在这里'])).toEqual([]);
  });
});
