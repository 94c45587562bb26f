// Words are folded: Simplified, lower case and singular. A word can belong to several trades.
const WORDS_BY_TRADE = {
  dining:
    '大酒楼 大酒家 大酒店 大饭店 私房菜 川菜 粤菜 湘菜 中餐 中餐厅 点心 小吃 饺子 ' +
    '酒楼 酒家 餐厅 餐馆 饭店 饭馆 菜馆 面馆 面家 小馆 食府 茶楼 茶餐厅 冰室 海鲜 火锅 烧烤 烧腊 小厨 厨房 美食 料理 ' +
    'restaurant cafe teahouse cuisine kitchen bistro diner dining eatery grill takeaway takeout ' +
    'seafood noodle dumpling hot pot hotpot bbq dim sum dimsum',
  drinks: '咖啡 咖啡厅 奶茶 茶饮 cafe teahouse coffee tea bubble boba',
  bakery: '甜品 饼屋 饼家 西饼 面包 烘焙 蛋糕 cafe dessert bakery cake',
  grocery: '超市 超级市场 市场 便利 杂货 supermarket market mart grocery',
  mall: '广场 商场 商城 plaza mall',
  dental: '牙科 牙医 齿科 口腔 dental dentist dentistry',
  pharmacy: '药房 药店 药行 pharmacy drugstore',
  optical: '眼镜 视光 optical optometry',
  beauty: '美发 发廊 发型 理发 美容 美甲 salon hair barber beauty nail spa',
  travel: '旅行社 旅游 travel tour',
  legal: '律师 律所 法律 law lawyer legal',
  accounting: '会计 会计师 税务 accounting tax',
  books: '书店 书局 书屋 book bookstore',
};

const WORDS_WITHOUT_TRADE =
  '有限公司 公司 中心 诊所 事务所 工作室 旗舰店 总店 分店 店 馆 医生 氏 ' +
  'the and of co company corp inc llc ltd limited pte pty dr ' +
  'shop store house centre center clinic office studio chinese';

const listTrades = (word) =>
  Object.keys(WORDS_BY_TRADE).filter((trade) => WORDS_BY_TRADE[trade].split(' ').includes(word));

/** Maps each word that does not identify a business to the trades that it names, if any. */
export const GENERIC_WORD_TRADES = new Map(
  [...Object.values(WORDS_BY_TRADE), WORDS_WITHOUT_TRADE]
    .flatMap((words) => words.split(' '))
    .map((word) => [word, listTrades(word)]),
);
