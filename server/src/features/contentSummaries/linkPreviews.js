import { findLinks, MAX_LINK_PREVIEW_COUNT, parseShareUrl } from '@guzhi/contract/links';

import { getContentSummaries } from './contentSummaries.js';

const findInAppLinks = (publicUrl, text, maxCount) => {
  const linksByTarget = new Map();
  for (const { url } of findLinks(text)) {
    const target = parseShareUrl(publicUrl, url);
    if (!target) continue;
    const targetKey = `${target.type}/${target.id}`;
    if (!linksByTarget.has(targetKey)) linksByTarget.set(targetKey, { url, ...target });
  }
  return [...linksByTarget.values()].slice(0, maxCount);
};

/** Returns one list of previews for each of `texts`. External links are never fetched. */
export const getLinkPreviews = async (
  context,
  viewer,
  texts,
  maxCount = MAX_LINK_PREVIEW_COUNT,
) => {
  const linkLists = texts.map((text) => findInAppLinks(context.config.publicUrl, text, maxCount));
  const links = linkLists.flat();
  const summaries = await getContentSummaries(context, viewer, links);
  const summariesByLink = new Map(links.map((link, index) => [link, summaries[index]]));
  return linkLists.map((linkList) =>
    linkList.map((link) => ({ url: link.url, ...summariesByLink.get(link) })),
  );
};
