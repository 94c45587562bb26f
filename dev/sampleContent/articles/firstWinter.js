export default {
  ageHours: 9,
  cover: ['snowStreet', 1],
  image: ['hotPot', 2],
  titleZh: '在多伦多，第一个冬天怎么过',
  titleEn: 'How to get through your first Toronto winter',
  buildBodyZh: ({ links, buildImage }) => `
刚来的人问得最多的一句话是：“到底有多冷？”其实难熬的不是温度，是风、湿鞋和下午五点就黑的天。这三样都有办法。

## 看体感，不看气温

天气预报里的 *feels like* 才是出门要对付的数字。室内暖气很足，所以**要穿得好脱**。

| 体感 | 怎么穿 |
| --- | --- |
| 0°C 上下 | 毛衣加防风外套 |
| −10°C | 过膝羽绒服、帽子 |
| −20°C | 再加秋裤，把脸围上 |

## 下雪前备好三样

1. **防水靴：**路口的雪泥比看上去深得多。
2. **加湿器：**暖气一开，嗓子先知道。
3. **充电宝：**手机一冻，掉电飞快。

## 给自己一个出门的理由

${buildImage('窗外越冷，锅里越香')}

> 第一年我整个二月没怎么出门。第二年每周六去打球，一抬头，春天就到了。

${links.badmintonEvent}

打完球正好去[吃顿火锅](${links.hotPot})。`,
  buildBodyEn: ({ links, buildImage }) => `
Every newcomer asks how cold it really gets. The hard parts turn out to be the wind, wet shoes and darkness at five in the afternoon. All three have a remedy.

## Dress for the wind chill

The *feels like* figure is the one you meet outside. Indoors is very warm, so **wear layers that come off easily**.

| Feels like | What to wear |
| --- | --- |
| About 0°C | Sweater and windbreaker |
| −10°C | Long down coat, hat |
| −20°C | Add long johns and a scarf |

## Three things to buy before the snow

1. **Waterproof boots.** The slush at the curb is deeper than it looks.
2. **A humidifier.** Your throat knows when the heating comes on.
3. **A power bank.** A cold phone drains fast.

## Give yourself a reason to go out

${buildImage('The colder the street, the better the pot')}

> My first February, I hardly left home. The next year I played every Saturday, and spring took me by surprise.

${links.badmintonEvent}

Afterwards, there is always [hot pot](${links.hotPot}).`,
};
