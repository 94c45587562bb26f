import { buildAppLink } from '@guzhi/contract/links';
import { buildImageMarkdown } from '@guzhi/contract/markdown';

import bookshopStory from './articles/bookshopStory.js';
import dimSumGuide from './articles/dimSumGuide.js';
import firstWinter from './articles/firstWinter.js';
import rentingSafely from './articles/rentingSafely.js';

const ARTICLES = { bookshopStory, rentingSafely, dimSumGuide, firstWinter };

const DRAFT_AGE_HOURS = 2;
const DRAFT = {
  titleZh: '在多伦多过年：年货、年夜饭和灯会',
  bodyZh: '离家再远，年还是要过的。\n\n## 年货去哪儿买\n\n春联和年糕，腊月中旬就上架了。',
  titleEn: 'Lunar New Year in Toronto',
};

const buildLinks = ({ places, events }) => ({
  badmintonEvent: buildAppLink({ type: 'event', id: events.badminton.id }),
  bookshop: buildAppLink({ type: 'place', id: places.bookshop.id }),
  dimSum: buildAppLink({ type: 'place', id: places.dimSum.id }),
  hotPot: buildAppLink({ type: 'place', id: places.hotPot.id }),
});

/** Returns each published article under its key in ARTICLES. */
export default async function loadMagazine({ cityId, members: { editor }, content, runHoursAgo }) {
  const publishArticle = async (article) => {
    const imageId = article.image && (await editor.uploadImage(...article.image));
    const bodyParts = {
      links: buildLinks(content),
      buildImage: (caption) => buildImageMarkdown(imageId, caption),
    };
    return editor.post('/articles', {
      cityId: article.isForAllCities ? null : cityId,
      titleZh: article.titleZh,
      titleEn: article.titleEn,
      bodyZh: article.buildBodyZh(bodyParts),
      bodyEn: article.buildBodyEn(bodyParts),
      coverId: await editor.uploadImage(...article.cover),
      status: 'published',
    });
  };

  const articles = {};
  for (const [key, article] of Object.entries(ARTICLES)) {
    articles[key] = await runHoursAgo(article.ageHours, () => publishArticle(article));
  }
  await runHoursAgo(DRAFT_AGE_HOURS, () => editor.post('/articles', { cityId, ...DRAFT }));
  return articles;
}
