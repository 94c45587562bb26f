import { mergeTags, parseTags } from './parseTags';

describe('parseTags', () => {
  it.each([
    ['租房，北约克、留学,求助', ['租房', '北约克', '留学', '求助']],
    ['#租房 #北约克', ['租房', '北约克']],
    ['＃租房＃北约克', ['租房', '北约克']],
    ['#租房# #北约克#', ['租房', '北约克']],
    ['North York, C#', ['north york', 'c#']],
    [' ，# 、', []],
  ])('splits "%s"', (text, expectedTags) => {
    expect(parseTags(text)).toEqual(expectedTags);
  });

  it('gives one tag for spellings that differ in width and case', () => {
    expect(mergeTags(['uoft'], parseTags('ＵｏｆＴ，＃uoft， #UofT '))).toEqual(['uoft']);
  });
});
