import { describe, expect, it } from 'vitest';

import { haveSimilarNames } from './nameSimilarity.js';

const compareBothWays = (first, second) => [
  haveSimilarNames({ nameZh: first }, { nameEn: second }),
  haveSimilarNames({ nameZh: second }, { nameZh: first }),
];

describe('haveSimilarNames', () => {
  it.each([
    ['金龙酒楼', '金龍酒樓'],
    ['金龙海鲜酒家', '金龍餐廳'],
    ['金龙', '金龙酒楼（万锦店）'],
    ['Golden Dragon Restaurant', 'GOLDEN-DRAGON'],
    ['The Golden Dragon', 'Ｇｏｌｄｅｎ Ｄｒａｇｏｎ Chinese Cuisine'],
    ['Golden Dragon', 'Golden Dragn'],
    ["Lee's Noodle House", 'Lee Noodles'],
    ['Café Léa', 'cafe lea'],
    ['T&T Supermarket', 'T & T'],
    ['海底捞火锅', 'Haidilao Hot Pot'],
    ['海底捞', 'Hai Di Lao'],
    ['鼎泰丰', '鼎太豐'],
    ['金龙酒楼 Golden Dragon', 'Golden Dragon'],
    ['Noodle House', 'noodle-house'],
    ['Noodle House', 'The Noodle House Restaurant'],
    ['金龙酒楼', '新金龙大酒店'],
    ['Golden Dragon', 'New Golden Dragon Restaurant'],
    ['王医生牙科', '王氏牙科诊所'],
    ['Dr. Wang Dental', 'Wang Dental Clinic'],
    ['85°C Bakery Cafe', '85C Bakery'],
    ['CoCo', 'CoCo Fresh Tea & Juice'],
  ])('matches %s with %s', (first, second) => {
    expect(compareBothWays(first, second)).toEqual([true, true]);
  });

  it.each([
    ['金龙酒楼', '金凤酒楼'],
    ['金龙酒楼', '金龙超市'],
    ['富临海鲜酒家', '名门海鲜酒家'],
    ['太古眼镜', '太古手机'],
    ['张记兰州拉面', '马记兰州拉面'],
    ['Golden Dragon Restaurant', 'Golden Duck Restaurant'],
    ['Pacific Mall Optical', 'Pacific Mall Jewellery'],
    ['Pacific Mall', 'Pacific Mall Jewellery'],
    ['Asian Kitchen', 'Asian Legend Restaurant'],
    ['Golden House', 'Golden Wheat Bakery'],
    ["Lee's Bakery", "Lee's Dental"],
    ["Wang's Kitchen", "Wong's Kitchen"],
    ['Noodle House', 'Tea House'],
    ['Karaoke Room 101', 'Karaoke Room 102'],
    ['🍜', '🍰'],
  ])('distinguishes %s from %s', (first, second) => {
    expect(compareBothWays(first, second)).toEqual([false, false]);
  });
});
