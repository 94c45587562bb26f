const isInThread = (reply, parentId) =>
  parentId !== null && [reply.id, reply.parentId].includes(parentId);

const findInsertPosition = (pages, { parentId }) => {
  const isThreadMember = (reply) => isInThread(reply, parentId);
  const threadPageIndex = pages.findLastIndex((page) => page.items.some(isThreadMember));
  if (threadPageIndex >= 0) {
    return [threadPageIndex, pages[threadPageIndex].items.findLastIndex(isThreadMember) + 1];
  }

  const lastPage = pages.at(-1);
  return lastPage.nextCursor ? [0, 0] : [pages.length - 1, lastPage.items.length];
};

/**
 * Returns `pages` with a new reply at the end of its thread. A top-level reply goes last, or first
 * while later pages are unloaded, because each page that loads would push it out of view.
 */
export const insertReply = (pages, reply) => {
  const [pageIndex, itemIndex] = findInsertPosition(pages, reply);

  return pages.map((page, index) =>
    index === pageIndex
      ? {
          ...page,
          items: [...page.items.slice(0, itemIndex), reply, ...page.items.slice(itemIndex)],
        }
      : page,
  );
};
