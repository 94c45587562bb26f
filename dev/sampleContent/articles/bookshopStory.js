export default {
  ageHours: 330,
  cover: ['books', 1],
  titleZh: '一家中文书店，和它等来的人',
  titleEn: 'A Chinese bookshop and its regulars',
  buildBodyZh: ({ links }) => `
纸鸢书屋最早的三百本书，是老板娘分四趟用行李箱带来的。她说当时没想开店，只是舍不得扔。

后来，回国的留学生把书留在这里，搬家的老人把书留在这里。有的扉页上还写着三十年前的购书日期。

> 常有人进来转一圈，什么也不买。他们就是想在满眼都是汉字的地方站一会儿。

---

如今店里每月有一场读书会，椅子不够，就坐在台阶上。

${links.bookshop}`,
  buildBodyEn: ({ links }) => `
The first three hundred books at Paper Kite came in the owner's suitcases, over four trips. She had no plan for a shop. She just could not throw them away.

Then students going home left their books here, and so did grandparents moving house. Some flyleaves carry a date from thirty years ago.

> People often walk around and buy nothing. They want to stand for a while where every word is Chinese.

---

Now there is a monthly book club. When the chairs run out, people sit on the stairs.

${links.bookshop}`,
};
