export default {
  ageHours: 80,
  cover: ['dimSum', 2],
  image: ['bakery', 1],
  titleZh: '一盅两件：带朋友饮早茶的点单指南',
  titleEn: 'How to order dim sum for first-timers',
  buildBodyZh: ({ links, buildImage }) => `
同事说想试试早茶，点单的任务自然落到你头上。照这个顺序来，一桌人都能吃得高兴。

## 先问茶，再点心

拿不定主意就要菊普，解腻又不苦。有人给你斟茶，两根手指轻叩桌面，就是道谢。

## 四个人，八笼正好

- **稳妥的：**虾饺、烧卖、叉烧包
- **管饱的：**糯米鸡、肠粉、萝卜糕
- **考验交情的：**凤爪、牛百叶

${buildImage('蛋挞要趁热，看见就先拿')}

## 去哪儿吃

周末十点前到，基本不用等位。

${links.dimSum}`,
  buildBodyEn: ({ links, buildImage }) => `
Your colleagues want to try dim sum, and the ordering falls to you. Go in this order and the whole table leaves happy.

## Tea comes first

When in doubt, ask for chrysanthemum pu'er. If someone fills your cup, tap two fingers on the table to say thanks.

## Eight dishes for four people

- **Safe:** har gow, siu mai, barbecue pork buns
- **Filling:** sticky rice, rice rolls, turnip cake
- **A test of friendship:** chicken feet, tripe

${buildImage('Take the egg tarts while they are warm')}

## Where to go

Arrive before ten on a weekend and you will rarely wait.

${links.dimSum}`,
};
